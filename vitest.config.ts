import path from 'node:path';
import { lingui } from '@lingui/vite-plugin';
import { defineConfig } from 'vitest/config';

const APP_DIRECTORY = path.join(import.meta.dirname, 'apps/mobile');

export default defineConfig({
  // These let tests import the app's modules that format text, and its message catalogs.
  plugins: [lingui({ cwd: APP_DIRECTORY, macroTransform: true })],
  resolve: { alias: { '@': path.join(APP_DIRECTORY, 'src') } },
  test: {
    include: ['{packages,apps}/*/test/**/*.test.ts', 'test/**/*.test.ts'],
    // The default leaves a core idle, which is half of a two-core machine.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
