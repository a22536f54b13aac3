import { useNavigation, useRoute } from '@react-navigation/native';
import { startOfMonth } from '../../../core/common/dates';
import { REPORTS } from '../../../core/reports/rules/catalogue';
import { periodSchemaOf } from '../../../core/reports/schemas';
import { findProblems } from '../../../core/common/validation';
import { useReportInfiniteQuery } from '../../services/api/reports';
import { REPORT_SCREENS } from '../../utils/reports';
import useCompanyTime from '../useCompanyTime';

/** The screen's report. Its period, filters and order are the screen's params, so a reload or a link keeps them. */
export default function useReport() {
  const navigation = useNavigation();
  const route = useRoute();
  const { today } = useCompanyTime();
  const name = REPORT_SCREENS[route.name].report;
  const report = REPORTS[name];

  const { from, to, asOf, by, sort, direction, departmentId, regionId, approverId, leaveTypeId } =
    route.params ?? {};
  const period = report.onOneDate
    ? { asOf: asOf ?? today }
    : { from: from ?? startOfMonth(today), to: to ?? today };
  const problems = findProblems(periodSchemaOf(report), period) ?? {};
  const isValid = Object.keys(problems).length === 0;
  const filters = { departmentId, regionId, approverId };
  const asked = { ...period, ...filters, leaveTypeId, by: by || report.groupings[0] };
  const params = { ...asked, sort, direction };
  const query = useReportInfiniteQuery({ report: name, ...params }, { skip: !isValid });

  return {
    name,
    report,
    today,
    params,
    filters,
    problems,
    isValid,
    query,
    change: (changes) => navigation.setParams(changes),
    openRow: ({ key }) => navigation.navigate('ReportRecords', { report: name, ...asked, row: key }),
  };
}
