export type DeferCleanup = (cleanup: () => Promise<void>) => void;

/**
 * Runs `start` and adds `stop` to its result. `stop` runs the deferred cleanups in reverse order,
 * and is also called if `start` throws.
 */
export async function startWithCleanup<Resource extends object>(
  start: (defer: DeferCleanup) => Promise<Resource>,
): Promise<Resource & { stop(): Promise<void> }> {
  const cleanups: (() => Promise<void>)[] = [];
  const stop = async (): Promise<void> => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  };
  try {
    return { ...(await start((cleanup) => cleanups.push(cleanup))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
