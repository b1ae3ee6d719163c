import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

// Runs after `expo export`, in the same directory.
const DIST = 'dist';

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: join(DIST, 'service-worker.js'),
    globDirectory: DIST,
    globPatterns: ['**/*'],
    // In place of the default, which would skip the fonts and WebAssembly that packages bring.
    // Mapbox is large, and of no use offline.
    globIgnores: ['metadata.json', '**/MapboxMap-*.js'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** The server sends these as they are. */
async function compress(path: string) {
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
}

await writeServiceWorker();
const files = await readdir(DIST, { recursive: true });
const compressible = files.filter((name) => /\.(js|css|html|wasm|ttf|ico)$/.test(name));
await Promise.all(compressible.map((name) => compress(join(DIST, name))));
