import { cp, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

// The legacy build also runs in browsers that are a few years old.
const ASSETS = [
  'LICENSE',
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/pdf_viewer.mjs',
  'legacy/web/images/loading-icon.gif',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
];

/** Puts pdf.js beside the web app, which loads it from there when a PDF is opened. */
export async function copyPdfAssets(webAppDir) {
  const manifest = createRequire(new URL('../../app/', import.meta.url)).resolve('pdfjs-dist/package.json');
  const source = path.dirname(manifest);
  const { version } = JSON.parse(await readFile(manifest, 'utf8'));
  const target = path.join(webAppDir, 'pdfjs', version);

  for (const asset of ASSETS) {
    const name = asset.replace(/^legacy\/\w+\//, '');
    await cp(path.join(source, asset), path.join(target, name), { recursive: true });
  }
  // The sheet would make the whole page follow the system's colours, whatever the app's theme.
  const styles = await readFile(path.join(source, 'legacy/web/pdf_viewer.css'), 'utf8');
  await writeFile(path.join(target, 'pdf_viewer.css'), styles.replaceAll('color-scheme:light dark;', ''));
}
