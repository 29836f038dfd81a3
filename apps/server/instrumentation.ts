/** Next.js calls this once per process, before it serves any request. */
export async function register(): Promise<void> {
  if (process.env.NEXT_RUNTIME === 'nodejs') {
    const { initializeServer } = await import('./runtime/startup');
    await initializeServer();
  }
}
