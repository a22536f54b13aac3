import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { APP_DIR, runExpo } from './support/expo.js';
import { copyPdfAssets } from './support/pdfAssets.js';

const ROOT = path.dirname(APP_DIR);
const THIS_FILE = fileURLToPath(import.meta.url);
const BASE_PATH = '/app';
const STAMP = '.source-hash';
const NOT_SOURCE = /^(\..*|dist|generated|node_modules|ios|android|__tests__)$/;
const BUILD_STEPS = ['firstScreen', 'iconFont', 'pdfAssets'].map((name) =>
  path.join(ROOT, `scripts/support/${name}.js`),
);
const COMPRESSIBLE = /\.(js|mjs|css|html|json|webmanifest|ttf)$/;

async function listFiles(folder, skip) {
  const entries = await readdir(folder, { withFileTypes: true });
  const lists = await Promise.all(
    entries
      .filter(({ name }) => !skip?.test(name))
      .map((entry) => {
        const file = path.join(folder, entry.name);
        return entry.isDirectory() ? listFiles(file, skip) : file;
      }),
  );
  return lists.flat().sort();
}

async function listSources() {
  const folders = [APP_DIR, path.join(ROOT, 'core')].filter(existsSync);
  return (await Promise.all(folders.map((folder) => listFiles(folder, NOT_SOURCE)))).flat();
}

async function hashSources(sources, env) {
  const hash = createHash('sha256').update(JSON.stringify(env));
  for (const file of [...sources, THIS_FILE, ...BUILD_STEPS, path.join(ROOT, 'package-lock.json')]) {
    hash.update(path.relative(ROOT, file)).update(await readFile(file));
  }
  return hash.digest('hex');
}

async function writeCompressedTwins(file) {
  const bytes = await readFile(file);
  const [brotli, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 } }),
    promisify(zlib.gzip)(bytes),
  ]);
  await Promise.all([writeFile(`${file}.br`, brotli), writeFile(`${file}.gz`, gzip)]);
}

/** The worker keeps the app's own files and nothing else: it has no route for API answers or documents. */
async function writeServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['index.html', 'manifest.webmanifest', '{_expo,assets,icons}/**'],
    globIgnores: [],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: `${BASE_PATH}/index.html`,
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

/** Exports the web app to `outDir` unless it is fresh. `env` holds EXPO_PUBLIC_ values. Resolves to `outDir`. */
export async function buildWebApp({ outDir = path.join(APP_DIR, 'dist'), env = {} } = {}) {
  const sources = await listSources();
  const hash = await hashSources(sources, env);
  const stamp = path.join(outDir, STAMP);
  if (existsSync(stamp) && (await readFile(stamp, 'utf8')) === hash) return outDir;

  console.error('Building the web app…');
  const { writeFirstScreen } = await import('./support/firstScreen.js');
  const { writeIconSubset } = await import('./support/iconFont.js');
  // Built aside, so that a failed build leaves the last good one in place.
  await mkdir(path.join(APP_DIR, '.expo'), { recursive: true });
  const staging = await mkdtemp(path.join(APP_DIR, '.expo', 'export-'));
  try {
    await runExpo(['export', '--platform', 'web', '--output-dir', staging], {
      ...env,
      LEAVE_CLAIMS_BASE_PATH: BASE_PATH,
      LEAVE_CLAIMS_ICONS: await writeIconSubset(sources),
    });
    await writeFirstScreen(staging, BASE_PATH);
    await Promise.all([writeServiceWorker(staging), copyPdfAssets(staging)]);
    const files = await listFiles(staging);
    await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map(writeCompressedTwins));
    await writeFile(path.join(staging, STAMP), hash);
    await rm(outDir, { recursive: true, force: true });
    await mkdir(path.dirname(outDir), { recursive: true });
    await rename(staging, outDir);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
  return outDir;
}

if (process.argv[1] === THIS_FILE) await buildWebApp();
