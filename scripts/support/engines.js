import { spawnSync } from 'node:child_process';
import which from 'which';

/** The browser engine that Playwright drives: chromium, firefox or webkit. */
export const ENGINE = process.env.TEST_BROWSER ?? 'chromium';

const find = (name) => which.sync(name, { nothrow: true });

export const findFirefox = () => process.env.FIREFOX_PATH ?? find('firefox-esr') ?? find('firefox');

// The oldest that these tests have run in. Earlier ones may lack parts of WebDriver BiDi.
export const OLDEST_FIREFOX = 153;

export function hasFirefox() {
  const firefox = findFirefox();
  return Boolean(firefox) && Number(/\d+/.exec(spawnSync(firefox, ['--version']).stdout)) >= OLDEST_FIREFOX;
}

export const hasWebKit = () =>
  ['gjs', 'Xvfb', 'xdotool'].every(find) &&
  spawnSync('gjs', ['-c', 'imports.gi.versions.WebKit2 = "4.1"; imports.gi.WebKit2']).status === 0;
