// Usage: node build-service-worker.mts <web export directory>

import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { argv } from 'node:process';
import { generateSW } from 'workbox-build';

const [, , webDirectory] = argv;
if (!webDirectory) throw new Error('expected the web export directory as the first argument');

const getIntegrity = (url: string) =>
  `sha256-${hash('sha256', readFileSync(path.join(webDirectory, url)), 'base64')}`;

// Every exported file is precached, and nothing is cached at run time, so no API response is.
const { warnings } = await generateSW({
  swDest: path.join(webDirectory, 'service-worker.js'),
  globDirectory: webDirectory,
  globPatterns: ['**/*'],
  // Replaces the default, which leaves out the fonts and wasm files under assets/**/node_modules.
  globIgnores: ['metadata.json', '**/*.br'],
  maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
  // An install that overlaps a deployment fails and is retried, instead of mixing two releases.
  manifestTransforms: [
    (entries) => ({
      manifest: entries.map((entry) => ({ ...entry, integrity: getIntegrity(entry.url) })),
    }),
  ],
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/health/],
  // Lets the very first visit load the scanner's wasm offline later on.
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
