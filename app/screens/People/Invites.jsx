import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  EmptyState,
  QueryView,
  Screen,
  SwitchField,
  Text,
} from '../../components/common';
import { ExportButton } from '../../components/Files';
import MailedInvites from '../../components/People/MailedInvites';
import useServerFacts from '../../hooks/account/useServerFacts';
import useAction from '../../hooks/useAction';
import { serverUrl } from '../../services/api/client';
import { refreshEmployees, useInviteCountsQuery, useIssueSlipsMutation } from '../../services/api/people';
import { plural } from '../../utils/format';
import { printSlips } from '../../utils/inviteSlips';
import { showToast } from '../../utils/toast';

function CodesExport({ everyone }) {
  const dispatch = useDispatch();
  const [withoutEmail, setWithoutEmail] = useState(false);
  const { data: thoseWithoutEmail } = useInviteCountsQuery({ withoutEmail: true });
  const { notActivated, withOpenCode } = withoutEmail ? thoseWithoutEmail : everyone;
  const [issue, { data: slips, reset: forgetSlips }] = useIssueSlipsMutation();
  const [replaceOpenCodes, setReplaceOpenCodes] = useState(false);
  const { sendsMail } = useServerFacts();
  const countOf = (people) => people.notActivated - (replaceOpenCodes ? 0 : people.withOpenCode);
  const count = countOf({ notActivated, withOpenCode });

  const request = { replaceOpenCodes, withoutEmail, serverUrl: serverUrl() || undefined };

  const printing = useAction({
    send: () => issue(request).unwrap(),
    async done({ items }) {
      setReplaceOpenCodes(false);
      await printSlips(items);
    },
    failure: 'No codes were issued',
  });

  const noteSaved = () => {
    setReplaceOpenCodes(false);
    if (replaceOpenCodes) forgetSlips();
    dispatch(refreshEmployees());
    showToast({ title: `${plural(count, 'code')} issued` });
  };

  return (
    <>
      <Text tone="secondary">
        Each person gets a one-time code and a link that opens activation. Export them for a mail merge, or
        print them as slips with a QR code, eight to a page. A code works once, for 7 days.
      </Text>
      <Card divided>
        <DetailRow label="Need a code" value={notActivated - withOpenCode} strong />
        <DetailRow label="Have a code, not yet used" value={withOpenCode} strong />
        {(withoutEmail || thoseWithoutEmail?.notActivated > 0) && (
          <SwitchField label="Only people with no email" value={withoutEmail} onChange={setWithoutEmail} />
        )}
        {withOpenCode > 0 && (
          <SwitchField
            label="Replace unused codes too"
            hint="The codes that were handed out stop working."
            value={replaceOpenCodes}
            onChange={setReplaceOpenCodes}
          />
        )}
      </Card>
      {!!sendsMail && !withoutEmail && !!thoseWithoutEmail && (
        <MailedInvites
          count={count - countOf(thoseWithoutEmail)}
          replaceOpenCodes={replaceOpenCodes}
          onMailed={() => setReplaceOpenCodes(false)}
        />
      )}
      <Banner
        tone="warning"
        message="Whoever has a code can take that account. Send each person only their own, then delete the file."
      />
      <ExportButton
        title={count > 0 ? `Export ${plural(count, 'code')}` : 'Export codes'}
        variant={sendsMail ? 'outline' : 'filled'}
        disabled={count === 0}
        url="/employees/invites"
        method="post"
        data={request}
        onSaved={noteSaved}
      />
      <Button
        title={count > 0 ? `Print ${plural(count, 'slip')}` : 'Print slips'}
        variant="outline"
        icon="print-outline"
        disabled={count === 0}
        loading={printing.isRunning}
        onPress={printing.run}
      />
      {!!slips && (
        <Button title="Print the same slips again" variant="plain" onPress={() => printSlips(slips.items)} />
      )}
    </>
  );
}

export default function Invites({ navigation }) {
  const query = useInviteCountsQuery();
  return (
    <Screen width="form">
      <QueryView query={query}>
        {(counts) =>
          counts.notActivated > 0 ? (
            <CodesExport everyone={counts} />
          ) : (
            <EmptyState
              icon="mail-open-outline"
              title="Nobody to invite"
              message="Everyone on the staff has activated their account."
              action={{
                title: 'Add an employee',
                icon: 'add',
                onPress: () => navigation.navigate('EmployeeForm'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
