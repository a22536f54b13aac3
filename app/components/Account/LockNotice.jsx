import { useNavigation } from '@react-navigation/native';
import useSession from '../../hooks/useSession';
import { formatInstant } from '../../utils/format';
import { Card, ListRow, Section } from '../common';

export default function LockNotice({ lockedOut }) {
  const navigation = useNavigation();
  const { company } = useSession();
  if (!lockedOut?.length) return null;
  return (
    <Section
      title="Locked out"
      description="Five wrong passwords lock an account for 15 minutes. A reset code lets its owner in at once."
    >
      <Card divided>
        {lockedOut.map(({ employeeId, fullName, lockedAt }) => (
          <ListRow
            key={employeeId}
            icon="lock-closed-outline"
            tone="warning"
            title={fullName}
            subtitle={`Last locked ${formatInstant(lockedAt, company.utcOffsetMinutes)}`}
            onPress={() => navigation.navigate('Employee', { id: employeeId })}
          />
        ))}
      </Card>
    </Section>
  );
}
