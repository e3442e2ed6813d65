const forget = () => undefined;

/** Runs each piece of work once the one before it has ended, however that ended. */
export function createQueue(): <T>(work: () => Promise<T>) => Promise<T> {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    // A result that was kept here, such as a document's bytes, would stay in memory until the next work.
    last = result.then(forget, forget);
    return result;
  };
}
