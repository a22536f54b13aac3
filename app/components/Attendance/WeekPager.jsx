import { addDays } from '../../../core/common/dates';
import { formatDateRange } from '../../utils/format';
import { Pager } from '../common';

// `week` is a Monday. It does not page past today's week.
export default function WeekPager({ week, today, onChange }) {
  const sunday = addDays(week, 6);
  return (
    <Pager
      unit="week"
      title={formatDateRange(week, sunday)}
      onPrevious={() => onChange(addDays(week, -7))}
      onNext={sunday < today ? () => onChange(addDays(week, 7)) : undefined}
    />
  );
}
