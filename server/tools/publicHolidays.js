import Holidays from 'date-holidays';
import { addDays, DAY_MS, yearOf } from '../../core/common/dates.js';
import { byText, groupBy } from '../../core/common/lists.js';

const LANGUAGE = 'en';
const catalogue = new Holidays();

// The catalogue names some countries in their own language ("Italia") and some formally ("Kingdom of Morocco").
const countryNames = new Intl.DisplayNames(LANGUAGE, { type: 'region' });

// Holidays of a whole country that the catalogue has for no year, or only by region, so that nothing shows the gap.
const EXPECTED = {
  GB: ['Summer bank holiday'],
  IN: ['Diwali', 'Dussehra', 'Holi', 'Eid al-Fitr', 'Eid al-Adha', 'Guru Nanak Jayanti', 'Buddha Purnima'],
};

// A feast with no formula is a table of single dates. Fewer than this many were one-off holidays.
const SHORTEST_TABLE = 3;

// The Islamic calendar's months begin on a sighting of the moon, which the catalogue can only predict.
const LUNAR_RULE = /Muharram|Safar|Rabi|Jumada|Rajab|Shaban|Ramadan|Shawwal|Dhu/;

const toPlaces = (names, nameOf) =>
  Object.entries(names ?? {})
    .map(([code, name]) => ({ code, name: nameOf(code, name) }))
    .sort(byText('name'));

export const listCountries = () =>
  toPlaces(catalogue.getCountries(LANGUAGE), (code) => countryNames.of(code));

export const listRegions = (country) => toPlaces(catalogue.getStates(country, LANGUAGE), (_, name) => name);

/** One entry for each day of a holiday. Its `date` is the local day, also for one that begins the evening before. */
function daysOf({ date, start, end, name, type, rule }) {
  const length = (end - start) / DAY_MS;
  const half = date.slice(11, 16) === '00:00' ? 'am' : 'pm';
  const part = length < 0.9 ? half : null;
  return Array.from({ length: Math.max(1, Math.round(length)) }, (_, index) => ({
    date: addDays(date.slice(0, 10), index),
    name,
    part,
    suggested: type === 'public' && !part,
    estimated: LUNAR_RULE.test(rule),
  }));
}

/** The feasts whose table of dates does not reach the year. */
function missingFrom(calendar, year, listed) {
  const dated = calendar.getRules().filter(({ rule, type }) => type === 'public' && /^\d{4}-/.test(rule));
  return [...groupBy(dated, ({ name }) => name?.[LANGUAGE])]
    .filter(([name]) => name && !listed.some((holiday) => holiday.name === name))
    .filter(([, rules]) => new Set(rules.map(({ rule }) => yearOf(rule))).size >= SHORTEST_TABLE)
    .filter(([, rules]) => rules.every(({ rule }) => yearOf(rule) < year))
    .map(([name]) => name);
}

/**
 * Public and bank holidays, earliest first, and the names of those that are known to be `missing`. Bank holidays
 * and part days are listed, but not `suggested`.
 */
export function listPublicHolidays({ country, region, year }) {
  // Of a day that is both, the catalogue keeps the type that is named last.
  const calendar = new Holidays({ country, state: region }, { types: ['bank', 'public'], timezone: 'UTC' });
  // A holiday of several days can begin in the year before.
  const days = [year - 1, year].flatMap((each) => calendar.getHolidays(each, LANGUAGE)).flatMap(daysOf);
  const distinct = new Map(days.map((day) => [`${day.date} ${day.name}`, day]));
  const holidays = [...distinct.values()].filter(({ date }) => yearOf(date) === year).sort(byText('date'));
  const unlisted = (EXPECTED[country] ?? []).filter((name) => !holidays.some((day) => day.name === name));
  return { holidays, missing: [...missingFrom(calendar, year, holidays), ...unlisted] };
}
