// Places that an admin pointed to. A place is kept as an offset from a caption near it, not from the page's corner:
// so it is found once for each statement on a page, and not at all on a page of notes.
import { fold } from './directory.js';
import { BOX_MARK, overlaps, withoutFiller } from './labels.js';

const PAGE_CORNER = { left: 0, line: 0 };
const LINE_TOLERANCE = 0.6;
// A page is of the same layout if it shares this much of what the most alike page shares.
const LIKENESS = 0.6;
const SHARE_WITH_CAPTION = 0.8;
// Captions stand before or above their values, and more often on the same line.
const COST = { perLine: 3, ifAfter: 3 };

/** A cell's words up to its first colon or figure, and the rest. */
function splitCaption({ text }) {
  const unmarked = text.replace(BOX_MARK, '');
  const end = unmarked.search(/:|(?<!\S)\S*[\d@]|$/);
  return { caption: fold(unmarked.slice(0, end)).trim(), rest: withoutFiller(unmarked.slice(end)) };
}

const captionOf = (cell) => splitCaption(cell).caption;

/** The captions of a page that other people's pages of its layout have too. */
function fixedCaptions(cells, tapped, otherPages) {
  const own = [...new Set(cells.map(captionOf))].filter((caption) => caption.length > 1);
  const shared = otherPages
    .map((rows) => rows.flat())
    .filter((others) => !tapped.every(({ text }) => others.some((other) => other.text === text)))
    .map((others) => new Set(others.map(captionOf)))
    .map((captions) => own.filter((caption) => captions.has(caption)));
  const most = Math.max(...shared.map(({ length }) => length));
  const alike = shared.filter(({ length }) => length >= LIKENESS * most);
  const isFixed = (caption) =>
    alike.filter((captions) => captions.includes(caption)).length >= SHARE_WITH_CAPTION * alike.length;
  return new Set(own.filter(isFixed));
}

function distance(cell, caption) {
  const across = Math.max(cell.left - caption.right, caption.left - cell.right, 0);
  const isAfter = caption.left >= cell.right || caption.line < cell.line - cell.height;
  return (across + COST.perLine * Math.abs(caption.line - cell.line)) * (isAfter ? COST.ifAfter : 1);
}

/** Turns the tapped `number` cell and `name` cells of a page into a layout: a list of places. */
export function describeLayout(rows, { number, name }, otherPages) {
  const tapped = [number, ...name];
  const cells = rows.flat();
  const fixed = fixedCaptions(cells, tapped, otherPages);
  const isCaption = (cell) =>
    fixed.has(captionOf(cell)) && (!tapped.includes(cell) || splitCaption(cell).rest !== '');
  const captions = cells.filter(isCaption);

  return tapped.map((cell, index) => {
    const [nearest] = [...captions].sort((one, other) => distance(cell, one) - distance(cell, other));
    const origin = nearest ?? PAGE_CORNER;
    return {
      kind: index === 0 ? 'number' : 'namePart',
      caption: nearest ? captionOf(nearest) : null,
      left: cell.left - origin.left,
      right: cell.right - origin.left,
      line: cell.line - origin.line,
    };
  });
}

/** What stands at each place of a layout, in the shape that `findLabels` returns. */
export function findPlaces(rows, layout) {
  const cells = rows.flat();
  const captions = layout.length > 0 ? cells.map(captionOf) : [];
  return layout.flatMap(({ kind, caption, left, right, line }, place) => {
    const origins = caption ? cells.filter((_, index) => captions[index] === caption) : [PAGE_CORNER];
    return origins.flatMap((origin) => {
      const span = { left: origin.left + left, right: origin.left + right };
      const cell = cells.findLast(
        (one) =>
          overlaps(one, span) && Math.abs(one.line - origin.line - line) <= LINE_TOLERANCE * one.height,
      );
      if (!cell && !caption) return [];
      const inline = cell === origin ? splitCaption(cell).rest : withoutFiller(cell?.text ?? '');
      return { kind, label: `place ${place}`, inline, isPointed: true };
    });
  });
}
