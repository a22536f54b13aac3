import { expect } from '@playwright/test';

const MOST_STOPS = 150;

/** Runs in the page. Notes the focused control as reached, and says whether its focus can be seen. */
function visitFocused() {
  const control = document.activeElement;
  if (control === document.body) return null;
  window.reached.add(control);
  const { top, bottom, left, right } = control.getBoundingClientRect();
  // A field's ring is on the box around its input.
  const hasRing = [control, control.parentElement, control.parentElement.parentElement]
    .map((box) => getComputedStyle(box))
    .some(({ outlineStyle, outlineWidth }) => outlineStyle !== 'none' && parseFloat(outlineWidth) > 0);
  const isInView = bottom > 0 && top < window.innerHeight && right > 0 && left < window.innerWidth;
  const isShown = isInView && !control.closest('[aria-hidden="true"]');
  return { isSeen: hasRing && isShown, name: control.ariaLabel ?? control.textContent.slice(0, 60) };
}

/** Tab reaches every control of a freshly loaded screen, each in view with a ring, and then leaves the page. */
export async function expectTabReachesAll(page) {
  const controls = await ['button', 'tab', 'checkbox', 'switch', 'textbox', 'combobox', 'link']
    .map((role) => page.getByRole(role, { disabled: false }))
    .reduce((all, some) => all.or(some))
    // Tabbing to the end of a list loads more by itself, and this button is disabled meanwhile.
    .filter({ hasNotText: 'Show more' })
    .elementHandles();
  await page.evaluate(() => {
    window.reached = new Set();
  });
  const unseen = [];
  let exits = 0;
  for (let stop = 0; stop < MOST_STOPS && exits === 0; stop += 1) {
    await page.keyboard.press('Tab');
    const focused = await page.evaluate(visitFocused);
    if (!focused) exits += 1;
    else if (!focused.isSeen) unseen.push(focused.name);
  }
  const missed = await page.evaluate(
    (all) => all.filter((one) => one.isConnected && !window.reached.has(one)).map((one) => one.outerHTML),
    controls,
  );
  // A long list loads more as it is tabbed through. It is no trap as long as each stop is a new one.
  const isTrapped = exits === 0 && (await page.evaluate(() => window.reached.size)) < MOST_STOPS;
  expect.soft({ unseen, missed, isTrapped }).toEqual({ unseen: [], missed: [], isTrapped: false });
}

/** Presses Tab until the control has the focus. */
export async function tabTo(page, control) {
  await expect(control).toBeVisible();
  for (let stop = 0; stop < MOST_STOPS; stop += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab does not reach ${control}.`);
}
