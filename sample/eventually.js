import { setTimeout } from 'node:timers/promises';

/** Repeats a check until it stops throwing, for work that ends in the background. */
export async function eventually(check, triesLeft = 600) {
  try {
    return await check();
  } catch (error) {
    if (triesLeft === 0) throw error;
    await setTimeout(50);
    return eventually(check, triesLeft - 1);
  }
}
