import { useNavigation } from '@react-navigation/native';
import useSession from '../../hooks/useSession';
import { dotted, formatDate } from '../../utils/format';
import { ListRow } from '../common';
import ExpiryPill from './ExpiryPill';

export default function ExpiryRow({ expiry: { employeeId, fullName, sectionName, label, date } }) {
  const navigation = useNavigation();
  const isOwn = employeeId === useSession().employee.id;
  return (
    <ListRow
      icon="hourglass-outline"
      title={isOwn ? sectionName : fullName}
      subtitle={dotted([!isOwn && sectionName, `${label}: ${formatDate(date)}`])}
      trailing={<ExpiryPill date={date} />}
      chevron={false}
      onPress={() =>
        isOwn ? navigation.navigate('Me') : navigation.navigate('Employee', { id: employeeId })
      }
    />
  );
}
