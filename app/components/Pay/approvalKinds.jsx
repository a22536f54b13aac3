import useCompanyTime from '../../hooks/useCompanyTime';
import { formatInstant } from '../../utils/format';
import { Banner, Card, DetailRow, Stack } from '../common';

function ResetDetails({ item: { resetAt, issuerName } }) {
  const { utcOffsetMinutes } = useCompanyTime();
  return (
    <Stack>
      <Banner
        title="Ask them, in person or by phone"
        message="Approve if they set the new password themselves: their pay documents then open again. Reject if they did not: the account is signed out and needs a new code."
      />
      <Card divided>
        <DetailRow label="Password set" value={formatInstant(resetAt, utcOffsetMinutes)} strong />
        <DetailRow label="Code issued by" value={issuerName ?? 'An admin'} />
      </Card>
    </Stack>
  );
}

export default {
  password_reset: {
    label: 'Password reset',
    icon: 'key-outline',
    summarize: ({ issuerName }) => ({
      title: 'Password reset',
      subtitle: `With a code from ${issuerName ?? 'an admin'}`,
    }),
    Details: ResetDetails,
    ownScreen: () => ['PayDocuments'],
  },
};
