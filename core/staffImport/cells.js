// A reader turns the text of a cell that is not empty into `{value}` or `{problem}`.
import { groupBy } from '../common/lists.js';
import { findProblems } from '../common/validation.js';
import { record } from '../common/fields.js';
import { days } from '../leave/schemas.js';
import { ROLES } from '../people/schemas.js';
import { fold } from '../people/words.js';

const ROLE_SYNONYMS = new Map([
  ['staff', 'employee'],
  ['manager', 'approver'],
]);

const daysSchema = record({ days: days() });

export const quote = (text) => `"${text.length > 60 ? `${text.slice(0, 60).toWellFormed()}…` : text}"`;

export const isBlank = (text = '') => /^(|[-–—]+|#?N\/A|n\/a|NULL|null)$/.test(text);

export const readText = (text) => ({ value: text.replace(/\s+/g, ' ') });

export function readDigits(text) {
  if (!/^\d[.,]\d+e\+\d+$|^\de\+\d+$/i.test(text)) return readText(text);
  return {
    problem: `A spreadsheet shortened this to ${quote(text)}. Format the column as text and type it again.`,
  };
}

// Mail programs copy an address as "Name <address>".
export const readEmail = (text) => ({
  value: (/<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, ''),
});

export function readRole(text) {
  const role = ROLE_SYNONYMS.get(text.toLowerCase()) ?? text.toLowerCase();
  return ROLES.includes(role)
    ? { value: role }
    : { problem: `${quote(text)} is not one of: ${ROLES.join(', ')}.` };
}

export function readDays(text) {
  const figure = /^(-?\d*[.,]?\d+(e[+-]\d+)?) ?(d|days?)?$/i.exec(text.normalize('NFKC').slice(0, 60))?.[1];
  if (!figure) return { problem: `${quote(text)} is not a number of days.` };
  const value = Number(figure.replace(',', '.'));
  const problem = findProblems(daysSchema, { days: value })?.days;
  return problem ? { problem } : { value };
}

export function sitesReader(sites) {
  const keyOf = (name) => fold(name).trim().replace(/\s+/g, ' ');
  const byName = groupBy(sites, ({ name }) => keyOf(name));

  function sitesNamed(name) {
    const all = byName.get(keyOf(name)) ?? [];
    return all.some(({ active }) => active) ? all.filter(({ active }) => active) : all;
  }

  // A site's own name can hold a separator.
  const split = (text, separator) => (byName.has(keyOf(text)) ? [text] : text.split(separator));

  return (text) => {
    const names = split(text, /[;|\n]/)
      .flatMap((part) => split(part, ','))
      .filter((name) => name.trim());
    const unclear = names.find((name) => sitesNamed(name).length !== 1);
    if (!unclear) return { value: names.map((name) => sitesNamed(name)[0].id) };
    const count = sitesNamed(unclear).length === 0 ? 'No site' : 'More than one site';
    return { problem: `${count} is named ${quote(unclear.trim())}.` };
  };
}
