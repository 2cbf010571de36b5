const MAX_REMEMBERED = 1000;

/** Computes once per key. It starts afresh when full, because the app may stay open for months. */
export function remember(compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) {
      if (results.size >= MAX_REMEMBERED) results.clear();
      results.set(key, compute(key));
    }
    return results.get(key);
  };
}
