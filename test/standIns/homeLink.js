export function createTestHomeLink() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    tapWidget: () => listeners.forEach((listener) => listener()),
  };
}
