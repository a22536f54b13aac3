import { spawnSync } from 'node:child_process';
import which from 'which';

/** The browser engine that Playwright drives: chromium, firefox or webkit. */
export const ENGINE = process.env.TEST_BROWSER ?? 'chromium';

const find = (name) => which.sync(name, { nothrow: true });

export const findFirefox = () => process.env.FIREFOX_PATH ?? find('firefox-esr') ?? find('firefox');

export const hasWebKit = () =>
  ['gjs', 'Xvfb', 'xdotool'].every(find) &&
  spawnSync('gjs', ['-c', 'imports.gi.versions.WebKit2 = "4.1"; imports.gi.WebKit2']).status === 0;
