import { Card, DetailRow, IconTile, Row, Screen, Section, Stack, Text } from '../../components/common';
import DataRow from '../../components/Privacy/DataRow';
import useSession from '../../hooks/useSession';
import { sessionApi } from '../../services/api/session';
import { describeKeptDays, KEPT_THINGS } from '../../utils/privacy';

const SECTIONS = {
  'What your company’s server stores': [
    [
      'person-outline',
      'Your record',
      'Your particulars, emergency contacts and family, so that your employer’s records are right. Of a national ID, only the last four characters.',
    ],
    [
      'card-outline',
      'Sensitive details',
      'A value that your company marks as sensitive, such as a bank account, is whole only for you, an admin who is deciding its change, and payroll. Each look by someone else is recorded.',
    ],
    [
      'calendar-outline',
      'Leave and claims',
      'Your requests, receipts and attachments, so that they can be approved. Your approvers and admins see them. Location data is removed from photos.',
    ],
    [
      'location-outline',
      'Clocking',
      'The time and your position when you clock in or out, and a selfie where your company asks for one, to confirm your hours. Your manager and admins see them. Your position is never read in the background.',
    ],
    [
      'document-lock-outline',
      'Pay documents',
      'Pay slips and tax statements, and whether you have opened them. Once published, they open only with your sign-in.',
    ],
    [
      'notifications-outline',
      'Your inbox',
      'What you were told in the last year, and whether you have read it.',
    ],
    ['time-outline', 'A record of changes', 'Who changed or decided what, and when.'],
    [
      'bug-outline',
      'Error reports',
      'If the app fails: the kind of error, the screen, the place in the code and the app’s version. Nothing about you, and nothing you typed.',
    ],
  ],
  'What leaves the server': [
    [
      'mail-outline',
      'Mail',
      'The server contacts only its database and, if your company turns mail on, your company’s mail server. A mail says what kind of thing happened and whose it is. It holds no leave type, reason, remark, amount or attachment, and no image that could track you.',
    ],
    [
      'calendar-outline',
      'Calendar feeds',
      'You, your teammates and admins can subscribe a calendar app to your name and the days that you are away, never the type or the reason. That app’s provider then fetches them from the server.',
    ],
  ],
  'What this device keeps': [
    [
      'cloud-offline-outline',
      'Recent lists',
      'So that the app opens without a connection. They are erased when you sign out.',
    ],
    [
      'create-outline',
      'Drafts and queued clock events',
      'With their photos, until you send or discard them. The app shows them to nobody else who signs in.',
    ],
  ],
};

function Periods() {
  // Asking again brings the session's company up to date.
  sessionApi.useGetSessionQuery();
  const { company } = useSession();
  return (
    <Section title={`How long ${company.name} keeps your data`}>
      <Card divided>
        {Object.entries(KEPT_THINGS).map(([setting, things]) => (
          <DetailRow
            key={setting}
            label={things}
            value={company[setting] ? describeKeptDays(company[setting]) : 'No limit'}
          />
        ))}
        <DetailRow label="Your inbox" value="1 year" />
        <DetailRow label="Other records" value="No limit" />
      </Card>
    </Section>
  );
}

export default function Privacy() {
  const { employee, documentsOnly } = useSession();
  return (
    <Screen width="form" gap="xxl">
      <Card tone="accent" gap="xs">
        <Text variant="heading" level={2}>
          No data is collected for tracking or third-party use
        </Text>
        <Text>
          There are no advertising or analytics identifiers. The app talks to your company’s own server, and
          to no other.
        </Text>
      </Card>
      {!!employee && !documentsOnly && (
        <Card divided>
          <DataRow />
        </Card>
      )}
      {Object.entries(SECTIONS).map(([heading, items]) => (
        <Section key={heading} title={heading}>
          <Card gap="lg">
            {items.map(([icon, title, text]) => (
              <Row key={title} align="flex-start">
                <IconTile icon={icon} />
                <Stack grow gap="xxs">
                  <Text variant="strong">{title}</Text>
                  <Text tone="secondary">{text}</Text>
                </Stack>
              </Row>
            ))}
          </Card>
        </Section>
      ))}
      {!!employee && <Periods />}
      <Text tone="secondary">
        Your employer runs the server and decides how long records and backups are kept. After you leave, an
        admin can give you a copy of your data, or erase who you were.
      </Text>
    </Screen>
  );
}
