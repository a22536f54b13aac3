// Takes a form through a bad day: a change made meanwhile, a slow answer, Back, a lost answer, and a retry.
import { button, field, fill, shown } from './controls.js';
import { expect, signIn } from './fixtures.js';
import { test } from './leave.js';

const FAILURES = '[role=alert][aria-live=assertive], [aria-invalid=true]';

const isWrite = (request) => request.method() !== 'GET' && !/dryRun|\/files$/.test(request.url());

function signal() {
  let resolve;
  const promise = new Promise((settle) => {
    resolve = settle;
  });
  return { promise, resolve };
}

/**
 * Lets the next write that matches `pattern` reach the server, and holds its answer. `arrived` resolves once the
 * server has acted; then `deliver()` or `lose()` it. After a loss reads wait too, until `reconnect()`.
 */
export async function holdAnswer(page, pattern = /./) {
  const [arrived, verdict, reconnected] = [signal(), signal(), signal()];
  let state = 'waiting';
  await page.route(/^[^?]*\d\/(?!app\/|health)/, async (route) => {
    const request = route.request();
    if (state === 'waiting' && isWrite(request) && pattern.test(request.url())) {
      state = 'held';
      const response = await route.fetch();
      arrived.resolve();
      return (await verdict.promise) === 'lost' ? route.abort() : route.fulfill({ response });
    }
    if (state === 'lost' && request.method() === 'GET') await reconnected.promise;
    return route.fallback();
  });
  const end = (how) => {
    state = how;
    verdict.resolve(how);
  };
  return {
    arrived: arrived.promise,
    deliver: () => end('delivered'),
    lose: () => end('lost'),
    reconnect: reconnected.resolve,
  };
}

async function send(page, { submit, confirm }) {
  await button(page, submit).last().click();
  if (confirm) await button(page, confirm).last().click();
}

async function goBack(page) {
  if (await page.getByRole('dialog').count()) await page.keyboard.press('Escape');
  else if (await button(page, 'Back').count()) await button(page, 'Back').click();
}

async function expectLocked(page) {
  const editable = page.locator(':is(input, textarea):read-write, select:enabled');
  await expect(editable.filter({ visible: true })).toHaveCount(0);
  await expect(page.locator('[role=switch]:not([aria-disabled=true])').filter({ visible: true })).toHaveCount(
    0,
  );
}

async function expectTyping(page, typed) {
  for (const [label, value] of Object.entries(typed)) await expect(field(page, label)).toHaveValue(value);
}

async function tryForm(page, scene, form) {
  const { as, path, open, type = {}, meanwhile, told, lose, stored, is } = form;
  await (as ? signIn(page, as, path) : page.goto(`/app/${path}`));
  await open?.(page);
  await fill(page, type);

  await (meanwhile?.() ?? scene.admin.patch('/settings', { name: 'Acme Group' }));
  if (told) {
    await send(page, form);
    await expect(shown(page, told)).toBeVisible();
  }

  const first = await holdAnswer(page, lose);
  await send(page, form);
  await first.arrived;
  await expectLocked(page);
  await goBack(page);
  first.lose();
  await expect(shown(page, /The server cannot be reached/)).toBeVisible();
  await expectTyping(page, type);

  const second = await holdAnswer(page);
  await send(page, form);
  first.reconnect();
  await second.arrived;
  await goBack(page);
  second.deliver();

  await expect(page.locator('[aria-busy=true]').filter({ visible: true })).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.locator(FAILURES).filter({ visible: true })).toHaveCount(0);
  await expect(
    button(page, 'Back')
      .or(page.getByRole('tab', { name: 'Home' }))
      .or(button(page, 'Forgot password?'))
      .first(),
  ).toBeVisible();
  await expect.poll(stored).toMatchObject(is);
}

/**
 * Makes a test of each entry, which is `(scene, server) => form` for a `leaveScene`. A form has:
 *
 * - `as` and `path`: who opens which address; `open(page)` does the rest, and `type` maps labels to text.
 * - `submit`, and perhaps `confirm`: the buttons. `lose` picks the request to lose, where it makes several.
 * - `meanwhile()`: someone else's change, and `told` what the person must read where it is in the way.
 * - `stored()` and `is`: what the server must hold in the end.
 */
export function testForms(entries) {
  for (const [name, describe] of Object.entries(entries)) {
    // `open` is asked for because it sets the browser's date.
    test(name, async ({ page, scene, server, open: _open }) =>
      tryForm(page, scene, await describe(scene, server)),
    );
  }
}

export const listed = (person, path) => async () => (await person.get(path)).items;

export const pressing =
  (...names) =>
  async (page) => {
    for (const name of names) await button(page, name).last().click();
  };
