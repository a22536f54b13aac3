import { addDays, startOfMonth, startOfWeek, yearOf } from '../../../core/common/dates';
import Chips from './Chips';

const startOfYear = (date) => `${yearOf(date)}-01-01`;
const upTo = (to, startOf) => ({ from: startOf(to), to });
const before = (today, startOf) => upTo(addDays(startOf(today), -1), startOf);

const usualPeriods = (today) => ({
  'Any time': { from: '', to: '' },
  'This month': upTo(today, startOfMonth),
  'Last month': before(today, startOfMonth),
  'Last week': before(today, startOfWeek),
  'This year': upTo(today, startOfYear),
  'Last year': before(today, startOfYear),
});

// Shortcuts to a `{from, to}`. `names` says which of the usual periods to offer.
export default function PeriodChips({ names, today, value: { from, to }, onChange }) {
  const periods = usualPeriods(today);
  return (
    <Chips
      label="Period"
      options={names.map((name) => ({ value: name, label: name }))}
      value={names.find((name) => periods[name].from === from && periods[name].to === to)}
      onChange={(name) => onChange(periods[name])}
    />
  );
}
