import Overview from '../../components/Leave/Overview';
import useHeader from '../../hooks/useHeader';
import useSession from '../../hooks/useSession';
import { useRequestPlannerQuery } from '../../services/api/leave';

export default function EmployeeLeave({ navigation, route }) {
  const { employeeId } = route.params;
  const isOwn = useSession().employee.id === employeeId;
  useHeader({ title: useRequestPlannerQuery({ employeeId }).currentData?.employeeName });

  const record = { title: 'Record leave', onPress: () => navigation.navigate('RecordLeave', { employeeId }) };
  const apply = { title: 'Apply', onPress: () => navigation.navigate('LeaveForm') };
  return <Overview employeeId={employeeId} mainAction={isOwn ? apply : record} />;
}
