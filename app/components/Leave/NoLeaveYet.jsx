import { useNavigation } from '@react-navigation/native';
import useSession from '../../hooks/useSession';
import { EmptyState } from '../common';

const MISSING = {
  types: { title: 'No leave types yet', action: 'Add a leave type', screen: 'LeaveTypeForm' },
  days: { title: 'No days for this year', action: 'Grant days', screen: 'Entitlements' },
};

export default function NoLeaveYet({ hasTypes = false, compact }) {
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const { title, action, screen } = MISSING[hasTypes ? 'days' : 'types'];
  return (
    <EmptyState
      compact={compact}
      icon="calendar-outline"
      title={title}
      message={
        isAdmin ? 'People can apply once they have leave to take.' : 'Your admin sets up leave for you.'
      }
      action={isAdmin && { title: action, onPress: () => navigation.navigate(screen) }}
    />
  );
}
