import { REPORTS } from '../../../core/reports/rules/catalogue';
import { Button, Card, ListRow, QueryList, Screen, Stack, Text } from '../../components/common';
import Totals from '../../components/Reports/Totals';
import useSession from '../../hooks/useSession';
import { useReportRecordsInfiniteQuery } from '../../services/api/reports';
import {
  dotted,
  formatDate,
  formatDateRange,
  formatDay,
  formatDays,
  formatMinutes,
  formatMoney,
} from '../../utils/format';
import { formatReportPeriod } from '../../utils/reports';

const showRequest = ({ requestId, leaveTypeName, date, endDate, days }) => ({
  title: formatDateRange(date, endDate),
  details: [leaveTypeName],
  value: formatDays(days),
  opens: requestId && ['LeaveDetail', { id: requestId }],
});

/** How each report's record reads, and the screen that it `opens`. */
const SHOW = {
  'leave-taken': showRequest,
  'leave-earned': showRequest,
  spend: ({ claimId, templateName, category, date, description, amount, tax }) => ({
    title: description || templateName,
    details: [formatDate(date), category, Number(tax) > 0 && `Tax ${formatMoney(tax)}`],
    value: formatMoney(amount),
    opens: ['ClaimDetail', { id: claimId }],
  }),
  attendance: ({ employeeId, date, absentDays, lateMinutes, extraMinutes }) => ({
    title: formatDay(date),
    details: [
      absentDays > 0 && 'Absent',
      lateMinutes > 0 && `${formatMinutes(lateMinutes)} late`,
      extraMinutes > 0 && `${formatMinutes(extraMinutes)} extra`,
    ],
    opens: ['Timesheet', { employeeId, week: date }],
  }),
};

const numbered = (records) => records.map((record, id) => ({ ...record, id }));

export default function ReportRecords({ navigation, route: { params } }) {
  const { isAdmin, company } = useSession();
  const query = useReportRecordsInfiniteQuery(params);
  const row = query.currentData?.pages[0].row;
  const report = REPORTS[params.report];

  const renderItem = (record) => {
    const { details, opens, ...shown } = SHOW[params.report](record);
    return (
      <ListRow
        {...shown}
        subtitle={dotted([!row?.employeeId && record.employeeName, ...details])}
        onPress={opens ? () => navigation.navigate(...opens) : undefined}
      />
    );
  };
  const openStatement = () => {
    const { leaveTypeId, employeeId, year } = row;
    navigation.navigate('LeaveStatement', { leaveTypeId, employeeId, year });
  };

  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={query}
        select={numbered}
        renderItem={renderItem}
        header={
          !!row && (
            <Card gap="lg">
              <Stack gap="xxs">
                <Text variant="heading" level={2}>
                  {dotted([row.name, row.leaveTypeName])}
                </Text>
                <Text variant="label" tone="secondary">
                  {dotted([report.title, formatReportPeriod(params)])}
                </Text>
              </Stack>
              <Totals report={report} values={row} currency={company.currency} />
              {isAdmin && !!row.year && (
                <Button title="Open the year’s statement" variant="outline" onPress={openStatement} />
              )}
            </Card>
          )
        }
        empty={
          row
            ? { title: 'No leave taken', message: 'None of these days had been taken by that date.' }
            : {
                title: 'Nothing is left in this row',
                message: 'Its records have changed. Go back to the report.',
              }
        }
      />
    </Screen>
  );
}
