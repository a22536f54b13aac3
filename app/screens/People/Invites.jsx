import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Banner,
  Card,
  DetailRow,
  EmptyState,
  QueryView,
  Screen,
  SwitchField,
  Text,
} from '../../components/common';
import { ExportButton } from '../../components/Files';
import { serverUrl } from '../../services/api/client';
import { refreshEmployees, useInviteCountsQuery } from '../../services/api/people';
import { plural } from '../../utils/format';
import { showToast } from '../../utils/toast';

function CodesExport({ notActivated, withOpenCode }) {
  const dispatch = useDispatch();
  const [replaceOpenCodes, setReplaceOpenCodes] = useState(false);
  const count = replaceOpenCodes ? notActivated : notActivated - withOpenCode;

  const noteSaved = () => {
    setReplaceOpenCodes(false);
    dispatch(refreshEmployees());
    showToast({ title: `${plural(count, 'code')} issued` });
  };

  return (
    <>
      <Text tone="secondary">
        The file has a row for each person, with their one-time code and a link that opens activation. It
        suits a mail merge. A code works once, for 7 days.
      </Text>
      <Card divided>
        <DetailRow label="Need a code" value={notActivated - withOpenCode} strong />
        <DetailRow label="Have a code, not yet used" value={withOpenCode} strong />
        {withOpenCode > 0 && (
          <SwitchField
            label="Replace unused codes too"
            hint="The codes that were handed out stop working."
            value={replaceOpenCodes}
            onChange={setReplaceOpenCodes}
          />
        )}
      </Card>
      <Banner
        tone="warning"
        message="Whoever has a code can take that account. Send each person only their own, then delete the file."
      />
      <ExportButton
        title={count > 0 ? `Export ${plural(count, 'code')}` : 'Export codes'}
        variant="filled"
        disabled={count === 0}
        url="/employees/invites"
        method="post"
        data={{ replaceOpenCodes, serverUrl: serverUrl() || undefined }}
        onSaved={noteSaved}
      />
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
            <CodesExport {...counts} />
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
