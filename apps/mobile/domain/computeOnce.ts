/** Returns a function that calls `compute` on first use and then returns the same result. */
export function computeOnce<Result>(compute: () => Result): () => Result {
  let cache: { result: Result } | undefined;
  return () => (cache ??= { result: compute() }).result;
}
