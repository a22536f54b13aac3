import { FIRST_YEAR, LAST_YEAR } from '../../../core/common/dates';
import { Pager } from '../common';

export default function YearPager({ year, onChange, last = LAST_YEAR, title = String(year) }) {
  return (
    <Pager
      title={title}
      unit="year"
      onPrevious={year > FIRST_YEAR ? () => onChange(year - 1) : undefined}
      onNext={year < last ? () => onChange(year + 1) : undefined}
    />
  );
}
