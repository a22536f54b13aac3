import { useState } from 'react';
import { describeDays } from '../../../core/leave/rules/days';
import { Banner, Button, Card, DetailRow, Grid, QueryView, Screen, Section } from '../../components/common';
import AdjustmentSheet from '../../components/Leave/AdjustmentSheet';
import BalanceSummary from '../../components/Leave/BalanceSummary';
import EntitlementSheet from '../../components/Leave/EntitlementSheet';
import StatementLine from '../../components/Leave/StatementLine';
import YearPager from '../../components/Leave/YearPager';
import useYearParam from '../../hooks/leave/useYearParam';
import useHeader from '../../hooks/useHeader';
import { useBalanceStatementQuery } from '../../services/api/leave';
import { describeExpiring } from '../../utils/leaveText';

const SHEETS = { entitlement: EntitlementSheet, adjustment: AdjustmentSheet };

// `employeeId` is given only when an admin comes from the console, and brings the admin's actions with it.
export default function LeaveStatement({ route }) {
  const { leaveTypeId, employeeId } = route.params;
  const [year, setYear] = useYearParam();
  const [sheet, setSheet] = useState(null);
  const query = useBalanceStatementQuery({ leaveTypeId, year, employeeId });
  const { employeeName, unlimited = true } = query.currentData ?? {};
  useHeader({ title: employeeId && employeeName });
  const OpenSheet = SHEETS[sheet];

  const adminActions = !!employeeId && !unlimited && (
    <Grid minWidth={120}>
      <Button title="Set entitlement" variant="outline" onPress={() => setSheet('entitlement')} />
      <Button title="Adjust" variant="outline" onPress={() => setSheet('adjustment')} />
    </Grid>
  );

  return (
    <Screen width="form" onRefresh={query.refetch} footer={adminActions}>
      <YearPager year={year} onChange={setYear} />
      <QueryView query={query}>
        {(statement) => (
          <>
            <Card>
              <BalanceSummary balance={statement} />
            </Card>
            {statement.expiring > 0 && (
              <Banner
                tone="warning"
                icon="hourglass"
                title={describeExpiring(statement)}
                message="They were carried over. Leave taken up to that date uses them first."
              />
            )}
            <Section title="How it adds up">
              <Card divided>
                {statement.lines.map((line, index) => (
                  <StatementLine
                    key={line.requestId ?? `${line.kind} ${index}`}
                    line={line}
                    statement={statement}
                  />
                ))}
                <DetailRow
                  strong
                  label={unlimited ? 'Taken' : 'Remaining'}
                  value={describeDays(unlimited ? statement.taken : statement.available)}
                />
              </Card>
            </Section>
            {!!OpenSheet && (
              <OpenSheet
                person={{ id: employeeId, fullName: employeeName }}
                balance={statement}
                onClose={() => setSheet(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
