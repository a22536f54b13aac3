// Readers of a person's own working days and start time.
import { distinct } from '../common/lists.js';
import { quote } from './cells.js';

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const dayOf = (word) => DAYS.findIndex((day) => word.length >= 2 && day.toLowerCase().startsWith(word)) + 1;

/** "Fri-Mon" runs through the weekend. 0 stands for what is no day. */
function daysIn(range) {
  const [first, last = first, ...more] = range.split('-').map(dayOf);
  if (!first || !last || more.length > 0) return [0];
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => ((first - 1 + step) % 7) + 1);
}

// Numbers are refused: "5" may be a count, and "1-5" starts on Sunday in some systems.
export function readWorkdays(text) {
  const ranges = text
    .toLowerCase()
    .replaceAll('.', ' ')
    .replace(/\s*(?:[-–—]|\bto\b)\s*/g, '-')
    .split(/[\s,;/|&+]+/)
    .filter((range) => range && range !== 'and');
  const days = distinct(ranges.flatMap(daysIn)).sort();
  return days[0] ? { value: days } : { problem: `${quote(text)} is not days such as Mon-Fri or Mon, Wed.` };
}

export const writeWorkdays = (days) => days.map((day) => DAYS[day - 1].slice(0, 3)).join(', ');

export function readTime(text) {
  const [, hours, minutes, half] =
    /^(\d\d?)(?:[:.h]([0-5]\d)(?::00)?)?\s?(?:([ap])\.?m\.?)?$/i.exec(text) ?? [];
  if (!(minutes || half) || Number(hours) > (half ? 12 : 23))
    return { problem: `${quote(text)} is not a time such as 09:00.` };
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hours;
  return { value: `${String(hour).padStart(2, '0')}:${minutes ?? '00'}` };
}
