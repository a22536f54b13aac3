// A quit app takes its timers with it. Left running, its cache expiry and retries would reach into the next test.
import { setTimeout as sleep } from 'node:timers/promises';

// Shorter ones are frames and pending writes, which libraries count on.
const LONG_MS = 250;
const longTimers = new Set();

for (const name of ['setTimeout', 'setInterval']) {
  const start = global[name];
  global[name] = (callback, ms, ...values) => {
    const timer = start(callback, ms, ...values);
    if (ms >= LONG_MS) longTimers.add(timer);
    return timer;
  };
}

export async function stopLongTimers() {
  await sleep(50);
  longTimers.forEach((timer) => clearTimeout(timer));
  longTimers.clear();
}
