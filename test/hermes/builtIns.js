// The only Hermes VM that is published as a program is older than the app's, which has `at`.
for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
