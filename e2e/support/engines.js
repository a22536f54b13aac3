import { test as base } from '@playwright/test';
import { launchOptions } from '../../scripts/support/chromium.js';
import { ENGINE } from '../../scripts/support/engines.js';
import { openWebKit } from './webkit/context.js';

/** Runs in the page. Outside Chromium, Playwright fills a field through the setter that React takes for its own. */
function showFillsToReact() {
  const forgetValue = ({ isTrusted, target }) =>
    isTrusted || Reflect.get(target, '_valueTracker')?.setValue(null);
  window.addEventListener('input', forgetValue, true);
}

const OWN_CONTEXT = {
  async context({ openPage }, use) {
    const context = (await openPage()).context();
    await use(context);
    await context.close();
  },
  page: ({ context }, use) => use(context.pages()[0]),
};

const FIXTURES = {
  chromium: {
    openPage: ({ browser }, use) => use(async (options) => (await browser.newContext(options)).newPage()),
  },
  firefox: {
    ...OWN_CONTEXT,
    openPage: ({ browser }, use) =>
      use(async (options) => {
        const context = await browser.newContext(options);
        await context.addInitScript(showFillsToReact);
        // Firefox cannot be granted the camera this way. A preference in playwright.config.js allows it.
        const grant = context.grantPermissions.bind(context);
        context.grantPermissions = (names) => grant(names.filter((name) => name !== 'camera'));
        return context.newPage();
      }),
  },
  webkit: {
    ...OWN_CONTEXT,
    openPage: ({ baseURL, viewport, locale, timezoneId, actionTimeout }, use) =>
      use(async (options) => {
        const context = await openWebKit({ baseURL, viewport, locale, timezoneId, ...options });
        context.setDefaultTimeout(actionTimeout);
        await context.addInitScript(showFillsToReact);
        return context.pages()[0];
      }),
  },
};

/** For `test.use`: a camera that shows a test picture. Firefox and WebKit always have one. */
export const WITH_CAMERA =
  ENGINE === 'chromium' ? { launchOptions: launchOptions('--use-fake-device-for-media-stream') } : {};

/** Playwright's `test` for the engine in use. `openPage(options)` opens a page in a context of its own. */
export const test = base.extend(FIXTURES[ENGINE]);
