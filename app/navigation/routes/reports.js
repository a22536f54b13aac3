import { REPORTS } from '../../../core/reports/rules/catalogue';
import { REPORT_SCREENS } from '../../utils/reports';

const row = {
  title: 'Reports',
  description: 'Totals and charts for any period',
  icon: 'bar-chart-outline',
  screen: 'Reports',
};

export default {
  screens: [
    {
      name: 'Reports',
      path: 'reports',
      title: 'Reports',
      access: 'approverOrFinance',
      load: () => import('../../screens/Reports/Reports'),
    },
    ...Object.entries(REPORT_SCREENS).map(([name, { report }]) => ({
      name,
      path: `reports/${report}`,
      title: REPORTS[report].title,
      access: REPORTS[report].access,
      parent: 'Reports',
      load: () => import('../../screens/Reports/Report'),
    })),
    {
      name: 'ReportRecords',
      path: 'reports/:report/records',
      title: 'Records',
      access: 'approverOrFinance',
      parent: 'Reports',
      load: () => import('../../screens/Reports/ReportRecords'),
    },
  ],
  adminSections: [{ ...row, group: 'Company' }],
  menu: [{ ...row, rail: true }],
};
