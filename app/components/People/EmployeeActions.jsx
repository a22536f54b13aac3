import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isWorking } from '../../../core/people/rules.js';
import useEmployeeAccess from '../../hooks/people/useEmployeeAccess';
import { Card, ListRow, Section, Sheet, SwitchField } from '../common';
import DataRow from '../Privacy/DataRow';
import EraseSheet from '../Privacy/EraseSheet';
import RehireSheet from '../Terms/RehireSheet';
import InviteCard from './InviteCard';

export default function EmployeeActions({ employee }) {
  const navigation = useNavigation();
  const { isReady, inviteCode, invite, mailCode, closeInvite, reactivate, allowDocuments } =
    useEmployeeAccess(employee);
  const { id, activated, documentsOnly } = employee;
  const [isRehiring, setRehiring] = useState(false);
  const [isErasing, setErasing] = useState(false);
  const works = isWorking(employee);
  const isLeaver = !works && !employee.erasedAt;
  const offersCode = isReady && (works || documentsOnly);
  const purpose = activated ? 'Reset password' : 'Invite';
  const inviteTitle = mailCode ? 'Hand over a code' : purpose;

  return (
    <Section title="Manage">
      <Card divided>
        {offersCode && !!mailCode && (
          <ListRow
            icon="mail-outline"
            tone={activated ? undefined : 'accent'}
            title={purpose}
            subtitle={`Mail a link to ${employee.email}`}
            onPress={mailCode}
          />
        )}
        {offersCode && (
          <ListRow
            icon={activated ? 'key-outline' : 'qr-code-outline'}
            tone={activated || mailCode ? undefined : 'accent'}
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
        <DataRow employeeId={id} />
        {works && (
          <ListRow
            icon="exit-outline"
            tone="danger"
            title="End employment"
            subtitle="Review what is open first"
            onPress={() => navigation.navigate('LeaverReview', { id })}
          />
        )}
        {isLeaver && (
          <ListRow
            icon="refresh-outline"
            title="Reactivate"
            subtitle="Undo their leaving, as if they had stayed"
            onPress={reactivate}
          />
        )}
        {isLeaver && (
          <ListRow
            icon="enter-outline"
            title="Rehire"
            subtitle="For someone who returns after a gap"
            onPress={() => setRehiring(true)}
          />
        )}
        {isLeaver && (
          <SwitchField
            label="Access to pay documents"
            hint="They can sign in for those, and nothing else."
            value={documentsOnly}
            onChange={allowDocuments}
          />
        )}
        {isLeaver && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Erase"
            subtitle="Remove who they were, and keep the totals"
            onPress={() => setErasing(true)}
          />
        )}
      </Card>
      <Sheet visible={!!inviteCode} title={inviteTitle} onClose={closeInvite}>
        <InviteCard person={employee} code={inviteCode} />
      </Sheet>
      {isRehiring && <RehireSheet employee={employee} onClose={() => setRehiring(false)} />}
      {isErasing && <EraseSheet employee={employee} onClose={() => setErasing(false)} />}
    </Section>
  );
}
