import { can } from '../../../core/common/permissions';
import { takesCredits } from '../../../core/leave/rules/days';
import { Card, ListRow, StatusPill } from '../../components/common';
import Overview from '../../components/Leave/Overview';
import { LEAVE_DRAFT } from '../../hooks/leave/useApplication';
import { useDrafts } from '../../hooks/useDraft';
import useSession from '../../hooks/useSession';
import { useRequestPlannerQuery } from '../../services/api/leave';

export default function LeaveList({ navigation }) {
  const { drafts } = useDrafts(LEAVE_DRAFT);
  // Fetched ahead, so that the form opens at once and counts days offline.
  const types = useRequestPlannerQuery({}).currentData?.types ?? [];
  const { employee } = useSession();
  const apply = () => navigation.navigate('LeaveForm');
  const links = [
    types.some(takesCredits) && {
      screen: 'DaysInLieu',
      icon: 'time-outline',
      title: 'Days in lieu',
      subtitle: 'For work on a day off',
    },
    types.length > 0 &&
      can(employee, 'approver') && {
        screen: 'RecordForMany',
        icon: 'people-outline',
        title: 'Record leave for others',
        subtitle: 'A sick call, or a shutdown',
      },
  ].filter(Boolean);

  return (
    <Overview
      mainAction={{ title: 'Apply', onPress: apply }}
      links={
        links.length > 0 && (
          <Card divided>
            {links.map(({ screen, ...row }) => (
              <ListRow key={screen} {...row} onPress={() => navigation.navigate(screen)} />
            ))}
          </Card>
        )
      }
      notice={
        drafts.length > 0 && (
          <Card divided>
            <ListRow
              icon="create-outline"
              title="Continue your request"
              subtitle="Saved on this device"
              trailing={<StatusPill status="draft" />}
              onPress={apply}
            />
          </Card>
        )
      }
    />
  );
}
