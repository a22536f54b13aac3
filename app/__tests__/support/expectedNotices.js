function drop(level, notice) {
  const { [level]: print } = console;
  Object.assign(console, { [level]: (...parts) => notice.test(parts[0]) || print(...parts) });
}

// Hermes has no WebAssembly, so the asm build is the one to test.
drop('warn', /^sql\.js: the asm\.js build is deprecated/);
// A whole app has clocks, animations and refetches that no test starts.
drop('error', /^An update to %s inside a test was not wrapped in act/);
