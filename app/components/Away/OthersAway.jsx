import { useNavigation } from '@react-navigation/native';
import useSession from '../../hooks/useSession';
import { formatNumber, plural } from '../../utils/format';
import { formatAbsence } from '../../utils/leaveText';
import { Avatar, Card, ListRow, Section } from '../common';

// For an approver: how many of the requester's team are away during a request, and the nearest few.
export default function OthersAway({
  request: { employeeId, managerId, startDate, othersAway, othersAwayCount },
}) {
  const navigation = useNavigation();
  const { employee, isAdmin } = useSession();
  const unnamed = othersAwayCount - othersAway.length;
  const grid = (isAdmin && { employeeId }) || (managerId === employee.id && { scope: 'reports' });
  return (
    <Section
      title="Also away then"
      description={othersAwayCount > 0 && `${plural(othersAwayCount, 'person', 'people')} in their team`}
      action={
        grid && {
          title: 'Who is away',
          onPress: () => navigation.navigate('WhoIsAway', { ...grid, date: startDate }),
        }
      }
    >
      <Card divided>
        {othersAway.length === 0 && (
          <ListRow icon="people-outline" tone="success" title="Nobody else in the team" />
        )}
        {othersAway.map(({ employeeId: id, fullName, dates }) => (
          <ListRow
            key={id}
            leading={<Avatar name={fullName} />}
            title={fullName}
            subtitle={formatAbsence(dates).join('\n')}
          />
        ))}
        {unnamed > 0 && <ListRow icon="people-outline" title={`And ${formatNumber(unnamed)} more`} />}
      </Card>
    </Section>
  );
}
