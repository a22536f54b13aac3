import { useIsFocused } from '@react-navigation/native';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  EmptyState,
  ListRow,
  QueryView,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/common';
import FAILURES from '../../components/Notices/mailFailures';
import useAction from '../../hooks/useAction';
import useCompanyTime from '../../hooks/useCompanyTime';
import useSession from '../../hooks/useSession';
import { useMailStatusQuery, useSendTestMailMutation } from '../../services/api/notices';
import { dotted, formatInstant, formatNumber } from '../../utils/format';

const REFRESH_EVERY_MS = 3000;

function TestMail({ test }) {
  const { email } = useSession().employee;
  const [send] = useSendTestMailMutation();
  const sending = useAction({ send: () => send({}).unwrap(), failure: 'No test was sent' });
  return (
    <>
      <Button title="Send me a test" icon="mail-outline" loading={sending.isRunning} onPress={sending.run} />
      {test?.status === 'waiting' && <Banner message="Your test is on its way to the mail server." />}
      {test?.status === 'sent' && (
        <Banner
          tone="success"
          title="The mail server took your last test"
          message={`Look for it at ${email}.`}
        />
      )}
      {test?.status === 'failed' && <Banner tone="danger" {...FAILURES[test.cause]} />}
    </>
  );
}

function FailureRow({ cause, retrying, givenUp, lastTriedAt, latestRecipients }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const { title, message } = FAILURES[cause];
  return (
    <ListRow
      icon="alert-circle-outline"
      tone={givenUp > 0 ? 'danger' : 'warning'}
      title={title}
      subtitle={dotted([
        retrying > 0 && `${formatNumber(retrying)} to try again`,
        givenUp > 0 && `${formatNumber(givenUp)} given up`,
        `Last ${formatInstant(lastTriedAt, utcOffsetMinutes)}`,
      ])}
    >
      <Text variant="label" tone="secondary">{`Latest for ${latestRecipients.join(', ')}`}</Text>
      <Text>{message}</Text>
    </ListRow>
  );
}

function MailStatus({ sendsMail, publicUrl, waiting, test, failures }) {
  if (!sendsMail) {
    return (
      <EmptyState
        icon="mail-outline"
        title="Mail is off"
        message="People are told only in the app’s inbox. To turn mail on, whoever runs the server gives it your company’s mail server, a sender and its public address, as docs/notices.md describes."
      />
    );
  }
  return (
    <>
      <Stack>
        <Card divided>
          <DetailRow label="Links lead to" value={publicUrl} />
          <DetailRow label="Waiting to be sent" value={formatNumber(waiting)} />
        </Card>
        <TestMail test={test} />
      </Stack>
      <Section
        title="Not delivered"
        description="In the last 30 days. The notices are in people’s inboxes all the same."
      >
        <Card divided={failures.length > 0}>
          {failures.map((failure) => (
            <FailureRow key={failure.cause} {...failure} />
          ))}
          {failures.length === 0 && <Text tone="secondary">No mail has failed.</Text>}
        </Card>
      </Section>
    </>
  );
}

export default function MailSettings() {
  const query = useMailStatusQuery(undefined, {
    pollingInterval: useIsFocused() ? REFRESH_EVERY_MS : 0,
    skipPollingIfUnfocused: true,
  });
  return (
    <Screen width="form" gap="xxl">
      <QueryView query={query}>{(status) => <MailStatus {...status} />}</QueryView>
    </Screen>
  );
}
