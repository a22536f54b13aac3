import { hasYear } from '../../../core/leave/rules/days';
import { Pager } from '../common';

const FURTHEST = 50;

function relativeName(offset) {
  if (Math.abs(offset) <= 1) return ['Last year', 'This year', 'Next year'][offset + 1];
  return offset < 0 ? `${-offset} years ago` : `In ${offset} years`;
}

// Steps away from the present leave year, which can differ by type and by person. The title is the `yearName` that
// all the `shown` records share, if they do.
export default function YearOffsetPager({ offset, onChange, shown = [] }) {
  const names = new Set(shown.filter(hasYear).map(({ yearName }) => yearName));
  return (
    <Pager
      title={(names.size === 1 && [...names][0]) || relativeName(offset)}
      unit="year"
      onPrevious={offset > -FURTHEST ? () => onChange(offset - 1) : undefined}
      onNext={offset < FURTHEST ? () => onChange(offset + 1) : undefined}
    />
  );
}
