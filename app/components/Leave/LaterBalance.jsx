import { useState } from 'react';
import { isDate } from '../../../core/common/dates';
import { describeDays } from '../../../core/leave/rules/days';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useBalanceStatementQuery } from '../../services/api/leave';
import { describeEarned } from '../../utils/leaveText';
import { Card, DateField, DetailRow, QueryView, Section, Skeleton } from '../common';

// What a balance will be on a date that the person picks, in whichever leave year that lies.
export default function LaterBalance({ leaveTypeId, employeeId }) {
  const { today } = useCompanyTime();
  const [asOf, setAsOf] = useState('');
  const query = useBalanceStatementQuery({ leaveTypeId, employeeId, asOf }, { skip: !isDate(asOf) });
  return (
    <Section title="Plan ahead">
      <DateField label="Balance on a later date" min={today} value={asOf} onChange={setAsOf} />
      {isDate(asOf) && (
        <QueryView query={query} skeleton={<Skeleton height={140} />}>
          {(balance) => (
            <Card divided aria-live="polite">
              <DetailRow label="Earned by then" value={describeEarned(balance)} />
              <DetailRow strong label="Left on that date" value={describeDays(balance.usable)} />
              <DetailRow
                label={`Remaining for all of ${balance.yearName}`}
                value={describeDays(balance.available)}
              />
            </Card>
          )}
        </QueryView>
      )}
    </Section>
  );
}
