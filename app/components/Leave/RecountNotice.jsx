import { useNavigation } from '@react-navigation/native';
import useRefreshInView from '../../hooks/useRefreshInView';
import { useRecountQuery } from '../../services/api/leave';
import { plural } from '../../utils/format';
import { Banner, itemsOf } from '../common';

// For admins, wherever holidays or working days are changed. It draws nothing while no request is touched.
// `employeeId` narrows it to one person.
export default function RecountNotice({ employeeId }) {
  const navigation = useNavigation();
  const query = useRecountQuery({ employeeId });
  useRefreshInView(query);
  const { length } = itemsOf(query.data);
  if (length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`The calendar has changed under ${plural(length, 'leave request')}`}
      message="Requests keep their days until you confirm a recount."
      action={{
        title: 'Review the recount',
        onPress: () => navigation.navigate('LeaveRecount', { employeeId }),
      }}
    />
  );
}
