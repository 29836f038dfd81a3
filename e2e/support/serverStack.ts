import { startDevStack } from '@hardhat-ready/server/dev';
import { test as baseTest } from '@playwright/test';

/** The first start may have to run `next build`. */
const STACK_TIMEOUT_MS = 600_000;

/**
 * Gives each test a `stack`: the server and its stand-ins, on a free port and a new database.
 * Pass `stack.url` to `openApp` as `devSettings.serverUrl`. `test.use({ stackOptions })` sets the
 * options of `startDevStack`.
 */
export const test = baseTest.extend({
  stackOptions: [{}, { option: true }],
  stack: [
    async ({ stackOptions }, runTest) => {
      const stack = await startDevStack(stackOptions);
      await runTest(stack);
      await stack.stop();
    },
    { timeout: STACK_TIMEOUT_MS },
  ],
});
