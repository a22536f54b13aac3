import { useNavigation } from '@react-navigation/native';
import { useProfileQuery } from '../../services/api/profile';
import { QueryView } from '../common';
import ProfileRecords from './ProfileRecords';

// An admin's view of one employee's contacts, family and own sections.
export default function EmployeeProfile({ employeeId }) {
  const navigation = useNavigation();
  const enter = (section, rowId) => navigation.navigate('ProfileEntryForm', { employeeId, section, rowId });
  return (
    <QueryView query={useProfileQuery(employeeId)}>
      {(profile) => <ProfileRecords profile={profile} isAdminView onEdit={enter} />}
    </QueryView>
  );
}
