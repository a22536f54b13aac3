import { useState } from 'react';
import { describeDays, hasYear } from '../../../core/leave/rules/days';
import { Banner, Button, Card, DetailRow, Grid, QueryView, Screen, Section } from '../../components/common';
import AdjustmentSheet from '../../components/Leave/AdjustmentSheet';
import BalanceSummary from '../../components/Leave/BalanceSummary';
import EntitlementSheet from '../../components/Leave/EntitlementSheet';
import LaterBalance from '../../components/Leave/LaterBalance';
import StatementLine from '../../components/Leave/StatementLine';
import YearFacts from '../../components/Leave/YearFacts';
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
  const query = useBalanceStatementQuery({ leaveTypeId, employeeId, year: route.params.year });
  const shown = query.currentData;
  const { employeeName, unlimited } = shown ?? {};
  const isYearly = Boolean(shown) && hasYear(shown);
  useHeader({ title: employeeId && employeeName });
  const OpenSheet = SHEETS[sheet];

  const adminActions = !!employeeId && isYearly && (
    <Grid minWidth={120}>
      <Button title="Set entitlement" variant="outline" onPress={() => setSheet('entitlement')} />
      <Button title="Adjust" variant="outline" onPress={() => setSheet('adjustment')} />
    </Grid>
  );

  return (
    <Screen width="form" onRefresh={query.refetch} footer={adminActions}>
      <YearPager year={shown?.year ?? year} title={shown?.yearName} onChange={setYear} />
      <QueryView query={query}>
        {(statement) => (
          <>
            <Card>
              <BalanceSummary balance={statement} />
            </Card>
            {isYearly && <YearFacts balance={statement} />}
            {statement.needsJoinDate && (
              <Banner
                tone="warning"
                title="No join date is on record"
                message="This leave depends on length of service, so it may be wrong until an admin adds one."
              />
            )}
            {statement.expiring > 0 && (
              <Banner
                tone="warning"
                icon="hourglass"
                title={describeExpiring(statement)}
                message="Leave taken up to that date uses them first."
              />
            )}
            <Section title="How it adds up">
              <Card divided>
                {statement.lines.map((line, index) => (
                  <StatementLine key={line.requestId ?? `${line.kind} ${index}`} line={line} />
                ))}
                <DetailRow
                  strong
                  label={unlimited ? 'Taken' : 'Remaining'}
                  value={describeDays(unlimited ? statement.taken : statement.available)}
                />
              </Card>
            </Section>
            {isYearly && <LaterBalance leaveTypeId={leaveTypeId} employeeId={employeeId} />}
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
