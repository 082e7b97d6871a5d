// Usage: node compress-assets.mts <web export directory>
// Writes a Brotli copy beside each large asset, so that the server need not compress it per request.

import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { argv } from 'node:process';
import { brotliCompressSync, constants } from 'node:zlib';

/** The two higher levels take many times as long. */
const QUALITY = 9;

const [, , webDirectory] = argv;
if (!webDirectory) throw new Error('expected the web export directory as the first argument');

for (const name of globSync('{_expo,assets}/**/*.{js,ttf,wasm}', { cwd: webDirectory })) {
  const filePath = path.join(webDirectory, name);
  const params = { [constants.BROTLI_PARAM_QUALITY]: QUALITY };
  writeFileSync(`${filePath}.br`, brotliCompressSync(readFileSync(filePath), { params }));
}
