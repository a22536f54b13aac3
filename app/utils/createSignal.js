/** A list of listeners. `listen` returns the function that removes one; `emit` returns what they return. */
export default function createSignal() {
  const listeners = new Set();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...values) => [...listeners].map((listener) => listener(...values)),
  };
}
