import { expect } from '@playwright/test';
import axe from 'axe-core';
import { PHONE } from '../../sample/browser.js';
import { ENGINE } from '../../scripts/support/engines.js';

export { PHONE };
export const DESKTOP = { width: 1280, height: 800 };
const NARROWEST = { width: 320, height: 640 };

// Colours are judged at rest, not halfway through a transition. One on a covered screen waits for that screen's return.
const settled = (page) =>
  page.evaluate(async () => {
    await new Promise((resolve) => {
      requestAnimationFrame(() => requestAnimationFrame(resolve));
    });
    const ending = document
      .getAnimations()
      .filter(
        ({ effect }) => effect.getComputedTiming().endTime !== Infinity && effect.target.checkVisibility(),
      );
    await Promise.allSettled(ending.map(({ finished }) => finished));
  });

async function seriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

async function inSize(page, size, work) {
  const original = page.viewportSize();
  await page.setViewportSize(size);
  await settled(page);
  await work();
  await page.setViewportSize(original);
  await settled(page);
}

/** No serious axe violation, light or dark, and on a phone no sideways scrolling at 320 px. */
export async function expectAccessible(page) {
  // The markup is the same in every engine, so one judges it.
  if (ENGINE !== 'chromium') return;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    await expect.poll(() => seriousViolations(page), `axe, ${colorScheme}`).toEqual([]);
  }
  if (page.viewportSize().width > PHONE.width) return;
  await inSize(page, NARROWEST, () =>
    expect
      .poll(() => page.evaluate(() => document.documentElement.scrollWidth))
      .toBeLessThanOrEqual(NARROWEST.width),
  );
}
