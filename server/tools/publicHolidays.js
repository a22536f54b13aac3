import Holidays from 'date-holidays';
import { addDays, DAY_MS, yearOf } from '../../core/common/dates.js';
import { byText } from '../../core/common/lists.js';

const LANGUAGE = 'en';
const catalogue = new Holidays();

const toPlaces = (names = {}) =>
  Object.entries(names)
    .map(([code, name]) => ({ code, name }))
    .sort((one, other) => one.name.localeCompare(other.name, LANGUAGE));

export const listCountries = () => toPlaces(catalogue.getCountries(LANGUAGE));

export const listRegions = (country) => toPlaces(catalogue.getStates(country, LANGUAGE));

/** One entry for each day of a holiday. Its `date` is the local day, also for one that begins the evening before. */
function daysOf({ date, start, end, name, type }) {
  const length = (end - start) / DAY_MS;
  const partial = length < 0.9;
  return Array.from({ length: Math.max(1, Math.round(length)) }, (_, index) => ({
    date: addDays(date.slice(0, 10), index),
    name,
    suggested: type === 'public' && !partial,
  }));
}

/** Public and bank holidays, earliest first. Bank holidays and part days are listed, but not `suggested`. */
export function listPublicHolidays({ country, region, year }) {
  const calendar = new Holidays({ country, state: region }, { types: ['public', 'bank'], timezone: 'UTC' });
  // A holiday of several days can begin in the year before.
  const days = [year - 1, year].flatMap((each) => calendar.getHolidays(each, LANGUAGE)).flatMap(daysOf);
  const distinct = new Map(days.map((day) => [`${day.date} ${day.name}`, day]));
  return [...distinct.values()].filter(({ date }) => yearOf(date) === year).sort(byText('date'));
}
