import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, '../apps/mobile') } },
  test: {
    include: ['tests/**/*.test.ts'],
    testTimeout: 60_000,
    // Starting the server can include `next build`.
    hookTimeout: 600_000,
  },
});
