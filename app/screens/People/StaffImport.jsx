import { Button, Card, EmptyState, Screen } from '../../components/common';
import ImportPreview from '../../components/People/ImportPreview';
import ImportStart from '../../components/People/ImportStart';
import useStaffImport from '../../hooks/people/useStaffImport';
import { formatNumber } from '../../utils/format';

export default function StaffImport({ navigation }) {
  const staffImport = useStaffImport();
  const { outcome, preview } = staffImport;
  if (!outcome) return preview ? <ImportPreview {...staffImport} /> : <ImportStart {...staffImport} />;

  const summary = `${formatNumber(outcome.create)} added, ${formatNumber(outcome.update)} changed.`;
  return (
    <Screen width="form">
      <Card>
        <EmptyState
          compact
          icon="checkmark"
          tone="success"
          title="Staff imported"
          message={outcome.create > 0 ? `${summary} Each new person needs an invite to sign in.` : summary}
        />
        {outcome.create > 0 && <Button title="Invite them" onPress={() => navigation.replace('Invites')} />}
        <Button title="See employees" variant="outline" onPress={() => navigation.popTo('Employees')} />
      </Card>
    </Screen>
  );
}
