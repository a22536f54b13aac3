// What the rule tests use of node:test. A test runs as it is declared, and prints one line.
export const describe = (name, declare) => declare();

export function it(name, run) {
  let failure;
  try {
    if (run()?.then) failure = 'Only synchronous tests can run on Hermes.';
  } catch (error) {
    failure = [error.message, error.cause?.message].join('\n');
  }
  globalThis.print(JSON.stringify({ name, failure }));
}

export const test = it;
