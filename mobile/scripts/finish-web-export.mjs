// Adds the service worker and precompressed files to the output of `expo export`.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../dist');
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|js|json|svg|ttf|wasm)$/;
const MAX_PRECACHED_FILE_BYTES = 16 * 1024 * 1024;
/** The two higher levels take over ten times as long. */
const BROTLI_QUALITY = 9;

async function generateServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // Replaces the default, which would omit the fonts: their paths contain `node_modules`.
    globIgnores: ['**/*.{br,gz,map}', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // Files with a content hash in their name are taken from the HTTP cache.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: path.join(OUTPUT_DIRECTORY, 'service-worker.js'),
    importScripts: ['/notification-clicks.js'],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|socket\.io|\.well-known)\//],
    // The first visit can then load lazy chunks offline without a reload.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`the precache manifest is incomplete: ${warnings.join(' ')}`);
}

async function compressFile(filePath) {
  const content = await readFile(filePath);
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, { params }));
}

await generateServiceWorker();
const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
    .map((fileName) => compressFile(path.join(OUTPUT_DIRECTORY, fileName))),
);
