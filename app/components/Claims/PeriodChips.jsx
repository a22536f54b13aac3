import { addDays } from '../../../core/common/dates';
import useCompanyTime from '../../hooks/useCompanyTime';
import { Chips } from '../common';

const monthUpTo = (to) => ({ from: `${to.slice(0, 'YYYY-MM'.length)}-01`, to });

/** Fills a form's `from` and `to` with the usual periods. */
export default function PeriodChips({ form }) {
  const thisMonth = monthUpTo(useCompanyTime().today);
  const periods = {
    'Any time': { from: '', to: '' },
    'This month': thisMonth,
    'Last month': monthUpTo(addDays(thisMonth.from, -1)),
  };
  const { from, to } = form.values;
  return (
    <Chips
      label="Period"
      options={Object.keys(periods).map((label) => ({ value: label, label }))}
      value={Object.keys(periods).find((label) => periods[label].from === from && periods[label].to === to)}
      onChange={(label) => form.setValues(periods[label])}
    />
  );
}
