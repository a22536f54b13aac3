// A reader turns the text of a cell that is not empty into `{value}` or `{problem}`.
import { groupBy } from '../common/lists.js';
import { findProblems } from '../common/validation.js';
import { record } from '../common/fields.js';
import { days, signedDays } from '../leave/schemas.js';
import { ROLES } from '../people/schemas.js';
import { nameKey } from './names.js';

const ROLE_SYNONYMS = new Map([
  ['staff', 'employee'],
  ['manager', 'approver'],
]);

const STATUSES = {
  current:
    /^(active|current|employed|working|yes|y|true|1|(full|part)[ -]?time\b.*|permanent|temporary|casual|intern|contract(or)?|(on )?probation(ary)?|confirmed|suspended|(on|maternity|paternity|parental|sick) leave|leave of absence|(on )?notice( period)?|onboarding|future start)$/i,
  left: /^(inactive|left|leaver|former|no|n|false|0|resigned|retired|dismissed|deceased|exited|separated|ex-employee|(voluntarily )?terminated\b.*)$/i,
};

export const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

/** Stands in a cell for a control character, which could not be stored or shown. */
export const CONTROL_MARK = '\u2426';

export const shorten = (text) => (text.length > 60 ? `${text.slice(0, 60).toWellFormed()}…` : text);

export const quote = (text) => `"${shorten(text)}"`;

// Databases write the last two for "no date".
export const isBlank = (text = '') =>
  /^(|[-–—]+|N\/A|n\/a|N\.A\.?|n\.a\.?|NULL|null|0000-00-00|9999-12-31)$/.test(text);

export const readText = (text) => ({ value: text.replace(/\s+/g, ' ') });

// A program that took 1001 for a quantity writes 1001.0.
const withoutDecimals = (text) => text.replace(/^(\d+)[.,]00?$/, '$1');

export function readDigits(text) {
  if (!/^\d[.,]\d+e\+\d+$|^\de\+\d+$/i.test(text)) return readText(withoutDecimals(text));
  return {
    problem: `A spreadsheet shortened this to ${quote(text)}. Format the column as text and type it again.`,
  };
}

// Mail programs copy an address as "Name <address>".
const withoutMailWrapping = (text) => (/<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '');

// Nil and Na are also names, so they are not blank in every column.
export const readEmail = (text) => ({
  value: /^(nil|na|none|no e-?mail)$/i.test(text) ? undefined : withoutMailWrapping(text),
});

export const readManager = (text) => ({
  value: /^(none|no[ _]manager)$/i.test(text) ? undefined : withoutMailWrapping(withoutDecimals(text)),
});

export function readStatus(text) {
  const value = Object.keys(STATUSES).find((status) => STATUSES[status].test(text));
  return value ? { value } : { problem: `${quote(text)} does not say which. Write Active or Left.` };
}

export function readRole(text) {
  const role = ROLE_SYNONYMS.get(text.toLowerCase()) ?? text.toLowerCase();
  return ROLES.includes(role)
    ? { value: role }
    : { problem: `${quote(text)} is not one of: ${ROLES.join(', ')}.` };
}

const daysReader = (schema) => (text) => {
  const figure = /^(-?\d*[.,]?\d+(e[+-]\d+)?) ?(d|days?)?$/i.exec(text.normalize('NFKC').slice(0, 60))?.[1];
  if (!figure) return { problem: `${quote(text)} is not a number of days.` };
  const value = Number(figure.replace(',', '.'));
  const problem = findProblems(schema, { days: value })?.days;
  return problem ? { problem } : { value };
};

export const readDays = daysReader(record({ days: days() }));

export const readDaysLeft = daysReader(record({ days: signedDays() }));

export function sitesReader(sites) {
  const byName = groupBy(sites, ({ name }) => nameKey(name));

  function sitesNamed(name) {
    const all = byName.get(nameKey(name)) ?? [];
    return all.some(({ active }) => active) ? all.filter(({ active }) => active) : all;
  }

  // A site's own name can hold a separator.
  const split = (text, separator) => (byName.has(nameKey(text)) ? [text] : text.split(separator));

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
