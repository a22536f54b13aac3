import { expect } from '@playwright/test';
import { signIn } from '../../sample/browser.js';
import { startMailingServer } from '../../test/support/mail.js';
import { startTestServer } from '../../test/support/server.js';
import { test as base } from './engines.js';

export { expect, signIn };
export { DESKTOP, expectAccessible, PHONE } from './screens.js';

// WebKit logs this for a request that is under way when its page is left. Nothing was thrown.
const CUT_OFF_IN_WEBKIT = /127\.0\.0\.1\S* due to access control checks/;

/** Collects what must never happen in a page: a request to another host, a blocked resource, a crash. */
function watch(context, faults) {
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(`Request to ${hostname}`);
  });
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    if (!CUT_OFF_IN_WEBKIT.test(message)) faults.push(stack || message);
  });
}

export const test = base.extend({
  /** `test.use({ sendsMail: true })` gives the server a mail server: see test/support/mail.js. */
  sendsMail: [false, { option: true }],

  /** The real server on a new SQLite database: see test/support/server.js. */
  async server({ sendsMail }, use) {
    const server = await (sendsMail ? startMailingServer() : startTestServer());
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  company: async ({ server }, use) => use(await server.createCompany()),

  faults: [
    async ({ context }, use) => {
      const faults = [];
      watch(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens another person's browser, signed in: `await openAs(manager, 'approvals', { viewport: DESKTOP })`. */
  async openAs({ openPage, faults }, use) {
    const contexts = [];
    await use(async (person, path, options) => {
      const page = await openPage(options);
      contexts.push(page.context());
      watch(page.context(), faults);
      await signIn(page, person, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
