import { can } from '../../../core/common/permissions';
import { REPORTS } from '../../../core/reports/rules/catalogue';
import { Screen } from '../../components/common';
import MenuRows from '../../components/Navigation/MenuRows';
import useSession from '../../hooks/useSession';
import { REPORT_SCREENS } from '../../utils/reports';

const WHO_IS_AWAY = {
  title: 'Who is away',
  description: 'People by days, with a count for each day',
  icon: 'people-outline',
  screen: 'WhoIsAway',
};

export default function Reports() {
  const { employee } = useSession();
  const rows = Object.entries(REPORT_SCREENS)
    .filter(([, { report }]) => can(employee, REPORTS[report].access))
    .map(([screen, { report, ...row }]) => ({ ...row, screen, title: REPORTS[report].title }));
  return (
    <Screen width="form">
      <MenuRows rows={[...rows, WHO_IS_AWAY]} />
    </Screen>
  );
}
