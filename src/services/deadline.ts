/** Neither the phone's HTTP client nor its location service ever gives up on its own. */
export function withDeadline<Result>(
  work: Promise<Result>,
  limitMs: number,
  createError: () => Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), limitMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
