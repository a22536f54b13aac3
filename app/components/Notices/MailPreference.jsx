import useAction from '../../hooks/useAction';
import useSession from '../../hooks/useSession';
import { useMailPreferencesQuery, useSaveMailPreferencesMutation } from '../../services/api/notices';
import { Banner, Card, QueryView, SwitchField } from '../common';

function MailSwitch({ sendsMail, wantsMail }) {
  const { email } = useSession().employee;
  const [save] = useSaveMailPreferencesMutation();
  const saving = useAction({ send: (value) => save({ wantsMail: value }).unwrap(), failure: 'Not changed' });

  if (!sendsMail)
    return <Banner message="Your company’s server sends no mail, so notices appear only here." />;
  if (!email) return <Banner message="Your record has no email, so notices appear only here." />;
  return (
    <Card divided>
      <SwitchField
        label="Also tell me by mail"
        hint={`Mail goes to ${email}. Changes to your password, email or sensitive details are always mailed.`}
        value={wantsMail}
        onChange={saving.run}
      />
    </Card>
  );
}

export default function MailPreference() {
  return (
    <QueryView query={useMailPreferencesQuery()}>
      {(preferences) => <MailSwitch {...preferences} />}
    </QueryView>
  );
}
