import { useNavigation } from '@react-navigation/native';
import { isWorking } from '../../../core/people/rules.js';
import useEmployeeAccess from '../../hooks/people/useEmployeeAccess';
import { Card, ListRow, Section, Sheet, SwitchField } from '../common';
import InviteCard from './InviteCard';

export default function EmployeeActions({ employee }) {
  const navigation = useNavigation();
  const { inviteCode, invite, closeInvite, reactivate, allowDocuments } = useEmployeeAccess(employee);
  const { id, activated, documentsOnly } = employee;
  const works = isWorking(employee);
  const inviteTitle = activated ? 'Reset password' : 'Invite';

  return (
    <Section title="Manage">
      <Card divided>
        {(works || documentsOnly) && (
          <ListRow
            icon={activated ? 'key-outline' : 'qr-code-outline'}
            tone={activated ? undefined : 'accent'}
            title={inviteTitle}
            subtitle="A new one-time code, link and QR code"
            onPress={invite}
          />
        )}
        <ListRow
          icon="calendar-outline"
          title="Leave and balances"
          onPress={() => navigation.navigate('EmployeeLeave', { employeeId: id })}
        />
        <ListRow
          icon="time-outline"
          title="Timesheet"
          onPress={() => navigation.navigate('Timesheet', { employeeId: id })}
        />
        {works ? (
          <ListRow
            icon="exit-outline"
            tone="danger"
            title="End employment"
            subtitle="Review what is open first"
            onPress={() => navigation.navigate('LeaverReview', { id })}
          />
        ) : (
          <ListRow
            icon="refresh-outline"
            title="Reactivate"
            subtitle="For someone who returns"
            onPress={reactivate}
          />
        )}
        {!works && (
          <SwitchField
            label="Access to pay documents"
            hint="They can sign in for those, and nothing else."
            value={documentsOnly}
            onChange={allowDocuments}
          />
        )}
      </Card>
      <Sheet visible={!!inviteCode} title={inviteTitle} onClose={closeInvite}>
        <InviteCard person={employee} code={inviteCode} />
      </Sheet>
    </Section>
  );
}
