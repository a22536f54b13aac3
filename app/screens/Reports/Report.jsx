import { can } from '../../../core/common/permissions';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  itemsOf,
  QueryView,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../components/common';
import { ExportButton } from '../../components/Files';
import BarChart from '../../components/Reports/BarChart';
import ReportFilters from '../../components/Reports/ReportFilters';
import ReportTable from '../../components/Reports/ReportTable';
import Totals from '../../components/Reports/Totals';
import useReport from '../../hooks/reports/useReport';
import useSession from '../../hooks/useSession';
import { formatNumber } from '../../utils/format';
import { formatReportPeriod } from '../../utils/reports';

/** What each report counts, and then what a manager must know besides. */
const NOTES = {
  'leave-taken': [
    'Approved days of leave that fall in the period. Starting balances have no dates, and are left out.',
    'The type is not shown where the request did not come to you.',
  ],
  'leave-earned': [
    'Days earned or carried by the date, less those expired or taken by then. Later and pending leave is not taken off. A fixed allowance, such as sick leave, shows only when you choose its type. Anyone whose starting balance is of a later date is left out.',
    'It has the leave types that you approve.',
  ],
  spend: [
    'What is payable for the items of approved claims, by the date of each item.',
    'It has the claims that came to you.',
  ],
  attendance: [
    'Absence and extra time are counted only for people whose schedule has an end time. Extra time includes unscheduled work on rest days and holidays.',
  ],
};

export default function Report() {
  const state = useReport();
  const { name, report, params, isValid, query, change, openRow } = state;
  const seesAll = can(useSession().employee, report.seesAll);
  // The last answer stays up while another loads, so that sorting does not move the page.
  const isOutdated = query.currentData === undefined;

  const show = (data) => {
    const [page] = data.pages;
    const rows = itemsOf(data);
    const note = NOTES[name].slice(0, seesAll ? 1 : 2).join(' ');
    if (rows.length === 0) {
      return isOutdated ? (
        <Skeleton height={280} />
      ) : (
        <EmptyState
          icon="bar-chart-outline"
          title="Nothing to report"
          message={`${note} Try other dates or filters.`}
        />
      );
    }
    return (
      <Stack gap="lg" aria-busy={isOutdated} style={isOutdated && { opacity: 0.4 }}>
        <Columns weights={[2, 3]} gap="lg">
          <Card gap="lg">
            <Text variant="heading" level={2}>
              {formatReportPeriod(page.period)}
            </Text>
            <Totals report={report} values={page.totals} currency={page.currency} />
            <Text variant="label" tone="secondary">
              {note}
            </Text>
            <ExportButton url={`/reports/${name}/export`} params={params} />
          </Card>
          <BarChart report={report} chart={page.chart} />
        </Columns>
        <ReportTable
          {...{ report, page, rows }}
          onSort={change}
          onOpen={(row) => !isOutdated && openRow(row)}
        />
        {query.hasNextPage && (
          <Button
            title={`Show more of ${formatNumber(page.rowCount)}`}
            variant="plain"
            loading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
            style={{ alignSelf: 'center' }}
          />
        )}
      </Stack>
    );
  };

  return (
    <Screen gap="lg" onRefresh={isValid ? query.refetch : undefined}>
      <ReportFilters {...state} everyone={seesAll ? 'The whole company' : 'Those who report to you'} />
      {isValid && (
        <QueryView keepPrevious query={query} skeleton={<Skeleton height={280} />}>
          {show}
        </QueryView>
      )}
    </Screen>
  );
}
