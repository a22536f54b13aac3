import useCompanyTime from '../../hooks/useCompanyTime';
import { KIND_OPTIONS, likelyPeriod, periodLabel, shiftPeriod } from '../../utils/pay';
import { Pager, SegmentedControl } from '../common';

// Chooses the `kind` and `period` of `what`. `onChange` gets the values that changed.
export default function PeriodPager({ what, onChange }) {
  const { today } = useCompanyTime();
  const isMonthly = what.kind === 'payslip';
  const step = (steps) => () => onChange({ period: shiftPeriod(what, steps) });
  return (
    <>
      <SegmentedControl
        label="Kind of document"
        options={KIND_OPTIONS}
        value={what.kind}
        onChange={(kind) => kind !== what.kind && onChange({ kind, period: likelyPeriod(kind, today) })}
      />
      <Pager
        title={isMonthly ? periodLabel(what) : `Tax year ${periodLabel(what)}`}
        unit={isMonthly ? 'month' : 'year'}
        onPrevious={step(-1)}
        onNext={step(1)}
      />
    </>
  );
}
