import { describeDays } from '../../../core/leave/rules/days';
import { formatDate, formatDateRange } from '../../utils/format';
import { Card, DetailRow } from '../common';

// The year's days beside what has been earned of them: today, or by the later date `asOf`.
export default function BalanceOnDate({ balance, asOf }) {
  const { from, to, earning, entitled, earned, usable, eligibleFrom } = balance;
  return (
    <Card divided>
      <DetailRow label="Leave year" value={formatDateRange(from, to)} />
      {earning !== 'fixed' && (
        <DetailRow
          label={asOf ? `Earned by ${formatDate(asOf)}` : 'Earned so far'}
          value={`${earned} of ${describeDays(entitled)}`}
        />
      )}
      {!!asOf && <DetailRow strong label="Left then, before any later leave" value={describeDays(usable)} />}
      {!!eligibleFrom && <DetailRow label="Can be taken from" value={formatDate(eligibleFrom)} />}
    </Card>
  );
}
