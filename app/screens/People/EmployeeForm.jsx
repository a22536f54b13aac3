import { useState } from 'react';
import { Banner, Button, Card, Grid, QueryView, Screen } from '../../components/common';
import EmployeeFields from '../../components/People/EmployeeFields';
import InviteCard from '../../components/People/InviteCard';
import useHeader from '../../hooks/useHeader';
import { useEmployeeQuery } from '../../services/api/people';

function nextStepFor({ mailed, email, inviteCode }) {
  if (mailed) return `An invite is on its way to ${email}.`;
  return inviteCode ? 'Give them this invite.' : 'Open their record to invite them.';
}

function Editing({ id }) {
  const query = useEmployeeQuery(id);
  useHeader({ title: 'Edit employee' });
  if (query.currentData) return <EmployeeFields key={id} employee={query.currentData} />;
  return (
    <Screen width="form">
      <QueryView query={query} />
    </Screen>
  );
}

function Adding({ onDone }) {
  const [added, setAdded] = useState(null);
  if (!added) return <EmployeeFields onAdded={setAdded} />;
  const footer = (
    <Grid minWidth={130} gap="sm">
      <Button title="Add another" variant="outline" onPress={() => setAdded(null)} />
      <Button title="Done" onPress={onDone} />
    </Grid>
  );
  return (
    <Screen width="form" footer={footer}>
      <Banner tone="success" title={`${added.fullName} was added`} message={nextStepFor(added)} />
      {!!added.inviteCode && (
        <Card>
          <InviteCard person={added} code={added.inviteCode} />
        </Card>
      )}
    </Screen>
  );
}

export default function EmployeeForm({ navigation, route }) {
  const id = route.params?.id;
  return id ? <Editing id={id} /> : <Adding onDone={navigation.goBack} />;
}
