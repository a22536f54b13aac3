import { Columns, QueryView, Screen, Stack } from '../../components/common';
import RecountNotice from '../../components/Leave/RecountNotice';
import EmployeeActions from '../../components/People/EmployeeActions';
import EmployeeDetails from '../../components/People/EmployeeDetails';
import EmployeeHeading from '../../components/People/EmployeeHeading';
import TermsTimeline from '../../components/Terms/TermsTimeline';
import EmployeeProfile from '../../components/Profile/EmployeeProfile';
import useHeader from '../../hooks/useHeader';
import { useEmployeeQuery } from '../../services/api/people';

export default function Employee({ navigation, route }) {
  const { id } = route.params;
  const query = useEmployeeQuery(id);
  const edit = () => navigation.navigate('EmployeeForm', { id });
  const isEditable = query.currentData && !query.currentData.erasedAt;
  useHeader({ actions: isEditable ? [{ icon: 'create-outline', label: 'Edit', onPress: edit }] : [] });

  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query}>
        {(employee) => (
          <>
            <EmployeeHeading employee={employee} />
            <RecountNotice employeeId={id} />
            <Columns weights={[2, 3]}>
              <Stack gap="xxl">
                <EmployeeActions employee={employee} />
                <TermsTimeline employee={employee} />
              </Stack>
              <Stack gap="xxl">
                <EmployeeDetails employee={employee} />
                {!employee.erasedAt && <EmployeeProfile employeeId={id} />}
              </Stack>
            </Columns>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
