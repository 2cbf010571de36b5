/** Gives a function that runs async jobs one at a time, in order. A failure holds up no other job. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(() => job());
    last = result.catch(() => {});
    return result;
  };
}
