// pdf.js is fetched from our own server when the first PDF opens. scripts/support/pdfAssets.js puts it there.
import { version } from 'pdfjs-dist/package.json';
import { readBytes } from './deviceFiles';

const assetUrl = (name) => `${window.location.origin}${process.env.EXPO_BASE_URL}/pdfjs/${version}/${name}`;

let loading;
let failedLoads = 0;

function loadStyles() {
  return new Promise((onload, onerror) => {
    const attributes = { rel: 'stylesheet', href: assetUrl('pdf_viewer.css'), onload, onerror };
    document.head.append(Object.assign(document.createElement('link'), attributes));
  });
}

async function load() {
  // A browser remembers a failed import by its address, so each new try needs another.
  const importAsset = (name) => import(/* @metro-ignore */ assetUrl(`${name}#${failedLoads}`));
  const [library] = await Promise.all([importAsset('pdf.min.mjs'), loadStyles()]);
  library.GlobalWorkerOptions.workerSrc = assetUrl('pdf.worker.min.mjs');
  // The viewer finds the library in a global, so it has to come second.
  return { ...library, ...(await importAsset('pdf_viewer.mjs')) };
}

export function loadPdfJs() {
  loading ??= load().catch(() => {
    loading = null;
    failedLoads += 1;
    const message = 'The PDF viewer could not be loaded. Check your connection and try again.';
    throw Object.assign(new Error(message), { code: 'offline' });
  });
  return loading;
}

/** Resolves to a pdf.js document, which the caller destroys. */
export async function openPdf(file, password) {
  const { getDocument } = await loadPdfJs();
  const task = getDocument({
    data: await readBytes(file),
    password,
    isEvalSupported: false,
    cMapUrl: assetUrl('cmaps/'),
    iccUrl: assetUrl('iccs/'),
    standardFontDataUrl: assetUrl('standard_fonts/'),
    wasmUrl: assetUrl('wasm/'),
  });
  try {
    return await task.promise;
  } catch (error) {
    task.destroy();
    throw error;
  }
}
