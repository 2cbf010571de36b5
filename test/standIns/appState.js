export function createTestAppState() {
  let isForeground = true;
  const listeners = new Set();
  return {
    isForeground: () => isForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setForeground(value) {
      isForeground = value;
      listeners.forEach((listener) => listener());
    },
  };
}
