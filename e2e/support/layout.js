import { expect } from '@playwright/test';

/** Runs in the page. Names each text that is cut off, breaks inside a word or lies on another. */
function findLayoutFaults() {
  const SLACK = 2;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const faults = new Set();
  const lines = [];

  while (walker.nextNode()) {
    const { parentElement: element, data } = walker.currentNode;
    const style = getComputedStyle(element);
    const isForScreenReaders = element.clientWidth === 1;
    // A screen under the top one stays in the page, as a whole layer that is hidden from screen readers.
    const isCovered = element.closest('[aria-hidden="true"]:has([role="heading"])');
    if (!element.checkVisibility() || isForScreenReaders || isCovered || element.closest('select, textarea'))
      continue;
    // What is shortened on purpose ends in an ellipsis.
    if (!data.trim() || style.textOverflow === 'ellipsis') continue;

    const ancestors = [];
    for (let box = element; box !== document.body; box = box.parentElement) ancestors.push(box);
    const overflowOf = (axis) => (box) => getComputedStyle(box)[axis];
    const scrolls = (axis) => (box) => ['auto', 'scroll'].includes(overflowOf(axis)(box));
    const pane = ancestors.find(scrolls('overflowY'));
    const frames = ancestors.filter(
      (box) => overflowOf('overflowX')(box) === 'hidden' || box.matches('[role="button"], #root'),
    );
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);

    for (const line of range.getClientRects()) {
      const isOutside = (box) => {
        const { left, right } = box.getBoundingClientRect();
        // A space at the end of a line hangs past its box.
        const hanging = parseFloat(style.fontSize) / 3;
        return line.left < left - SLACK || line.right > right + SLACK + hanging;
      };
      if (!ancestors.some(scrolls('overflowX')) && frames.some(isOutside)) faults.add(`"${data}" is cut off`);
      lines.push({ line, element, pane, data });
    }
    for (const { 0: word, index } of data.matchAll(/(?<!\S)\p{L}{2,10}(?!\S)/gu)) {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (pieces.length > 1) faults.add(`"${word}" is broken across lines`);
    }
  }

  const shared = (a, b, from, to) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]);
  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(0, index)) {
      const overlaps =
        shared(a.line, b.line, 'left', 'right') > SLACK &&
        shared(a.line, b.line, 'top', 'bottom') > Math.min(a.line.height, b.line.height) / 3;
      if (overlaps && a.pane === b.pane && a.element !== b.element)
        faults.add(`"${a.data}" lies on "${b.data}"`);
    }
  }
  return [...faults];
}

export const expectNothingClipped = (page) =>
  expect.soft.poll(() => page.evaluate(findLayoutFaults), { timeout: 5000 }).toEqual([]);

/** What choosing a font size of 32 in the browser's settings does. It holds from the next load. */
export async function doubleTextSize(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}
