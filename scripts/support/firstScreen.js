// Renders the sign-in screen at build time, by running the built app in jsdom with no server behind it.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { JSDOM, VirtualConsole } from 'jsdom';
import { APP_DIR } from './expo.js';

const GIVE_UP_MS = 120_000;

/** What the app needs of a browser and jsdom lacks. Its requests are never sent. */
function equip(window, scheme, fontRules) {
  const ignore = () => {};
  Object.assign(window, {
    TextDecoder,
    TextEncoder,
    structuredClone,
    matchMedia: (query) => ({
      matches: query.includes(scheme),
      addListener: ignore,
      addEventListener: ignore,
    }),
    ResizeObserver: function ResizeObserver() {
      return { observe: ignore, unobserve: ignore, disconnect: ignore };
    },
    FontFace: function FontFace(family, source, { display }) {
      this.rule = `@font-face{font-family:${family};src:${source};font-display:${display}}`;
    },
  });
  Object.assign(window.document, { fonts: { add: ({ rule }) => fontRules.push(rule) } });
  Object.assign(window.XMLHttpRequest.prototype, { send: ignore });
  window.document.documentElement.style.setProperty('font-size', '16px');
}

async function render(scripts, basePath, scheme) {
  const errors = [];
  const fontRules = [];
  const note = (error) => errors.push(error.detail ?? error);
  const { window } = new JSDOM('<div id="root"></div>', {
    url: `http://localhost${basePath}/`,
    runScripts: 'outside-only',
    pretendToBeVisual: true,
    virtualConsole: new VirtualConsole().on('error', note).on('jsdomError', note),
  });
  const root = window.document.getElementById('root');
  equip(window, scheme, fontRules);
  try {
    scripts.forEach((script) => window.eval(script));
    await new Promise((resolve, reject) => {
      const fail = () => reject(new AggregateError(errors, 'The sign-in screen could not be rendered.'));
      window.setTimeout(fail, GIVE_UP_MS);
      window.setInterval(() => {
        if (root.querySelector('input[type=password]') && root.querySelector('img')) resolve();
        else if (errors.length > 0) fail();
      }, 20);
    });
    const rules = [...window.document.styleSheets].flatMap(({ cssRules }) => [...cssRules]);
    const styles = [...fontRules, ...rules.map(({ cssText }) => cssText)].join('');
    return `<template class="${scheme}"><style>${styles}</style>${root.innerHTML}</template>`;
  } finally {
    window.close();
  }
}

/** Rewrites the exported index.html, so that it shows the sign-in form at once and loads only the entry script. */
export async function writeFirstScreen(folder, basePath) {
  const file = path.join(folder, 'index.html');
  const page = new JSDOM(await readFile(file));
  const { document } = page.window;

  // app/services/sharedCode.web.js fetches this with the first screen that is loaded on demand.
  const shared = document.querySelector('script[src*="/__common-"]');
  document.documentElement.dataset.sharedCode = shared.src;
  shared.remove();

  const scripts = await Promise.all(
    [...document.scripts].map(({ src }) => readFile(path.join(folder, src.slice(basePath.length)), 'utf8')),
  );
  const holder = document.getElementById('first-screen');
  holder.innerHTML = (await render(scripts, basePath, 'light')) + (await render(scripts, basePath, 'dark'));
  const text = await readFile(path.join(APP_DIR, 'shell/firstScreen.web.js'), 'utf8');
  holder.after(Object.assign(document.createElement('script'), { text }));
  await writeFile(file, page.serialize());
}
