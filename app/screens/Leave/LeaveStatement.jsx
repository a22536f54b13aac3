import { useState } from 'react';
import { isDate } from '../../../core/common/dates';
import { describeDays, hasYear } from '../../../core/leave/rules/days';
import {
  Banner,
  Button,
  Card,
  DateField,
  DetailRow,
  Grid,
  QueryView,
  Screen,
  Section,
} from '../../components/common';
import AdjustmentSheet from '../../components/Leave/AdjustmentSheet';
import BalanceOnDate from '../../components/Leave/BalanceOnDate';
import BalanceSummary from '../../components/Leave/BalanceSummary';
import EntitlementSheet from '../../components/Leave/EntitlementSheet';
import StatementLine from '../../components/Leave/StatementLine';
import YearPager from '../../components/Leave/YearPager';
import useYearParam from '../../hooks/leave/useYearParam';
import useCompanyTime from '../../hooks/useCompanyTime';
import useHeader from '../../hooks/useHeader';
import { useBalanceStatementQuery } from '../../services/api/leave';
import { describeExpiring } from '../../utils/leaveText';

const SHEETS = { entitlement: EntitlementSheet, adjustment: AdjustmentSheet };

// `employeeId` is given only when an admin comes from the console, and brings the admin's actions with it.
export default function LeaveStatement({ route }) {
  const { leaveTypeId, employeeId } = route.params;
  const { today } = useCompanyTime();
  const [year, setYear] = useYearParam();
  const [laterDate, setLaterDate] = useState('');
  const asOf = isDate(laterDate) ? laterDate : undefined;
  const [sheet, setSheet] = useState(null);
  const query = useBalanceStatementQuery({
    leaveTypeId,
    employeeId,
    ...(asOf ? { asOf } : { year: route.params.year }),
  });
  const shown = query.currentData;
  const { employeeName, unlimited } = query.data ?? {};
  const isYearly = Boolean(query.data) && hasYear(query.data);
  useHeader({ title: employeeId && employeeName });
  const OpenSheet = SHEETS[sheet];

  const showYear = (next) => {
    setLaterDate('');
    setYear(next);
  };

  const adminActions = !!employeeId && !!shown && isYearly && (
    <Grid minWidth={120}>
      <Button title="Set entitlement" variant="outline" onPress={() => setSheet('entitlement')} />
      <Button title="Adjust" variant="outline" onPress={() => setSheet('adjustment')} />
    </Grid>
  );

  return (
    <Screen width="form" onRefresh={query.refetch} footer={adminActions}>
      <YearPager year={shown?.year ?? year} title={shown?.yearName} onChange={showYear} />
      {isYearly && (
        <DateField label="Balance on a later date" min={today} value={laterDate} onChange={setLaterDate} />
      )}
      <QueryView query={query}>
        {(statement) => (
          <>
            <Card>
              <BalanceSummary balance={statement} />
            </Card>
            {isYearly && <BalanceOnDate balance={statement} asOf={asOf} />}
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
