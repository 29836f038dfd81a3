import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const previewDirectory = `dist/preview-${port}`;
const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');

export default defineConfig({
  outputDir: `test-results/${port}`,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'flows', testDir: 'flows', testMatch: '*.flow.ts' },
    { name: 'captures', testDir: 'captures', testMatch: '*.capture.ts' },
    {
      name: 'benchmark',
      testDir: 'benchmark',
      testMatch: '*.benchmark.ts',
      timeout: 1_800_000,
      // Hermes has no JIT, and its bytecode is compiled before launch.
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless --no-lazy'] } },
    },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath },
  },
  webServer: {
    command: `npx expo export --platform web --output-dir ${previewDirectory} && npx sirv ${previewDirectory} --single --quiet --port ${port}`,
    cwd: '../apps/mobile/dev',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port,
    timeout: 600_000,
  },
});
