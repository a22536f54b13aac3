import { formatDate, formatDateRange } from '../../utils/format';
import { describeEarned } from '../../utils/leaveText';
import { Card, DetailRow } from '../common';

export default function YearFacts({ balance }) {
  const { from, to, earning, eligibleFrom } = balance;
  return (
    <Card divided>
      <DetailRow label="Leave year" value={formatDateRange(from, to)} />
      {earning !== 'fixed' && <DetailRow label="Earned so far" value={describeEarned(balance)} />}
      {!!eligibleFrom && <DetailRow label="Can be taken from" value={formatDate(eligibleFrom)} />}
    </Card>
  );
}
