import { plural } from '../../utils/format';
import { Button, Card, Grid, ListRow, Sheet, Text } from '../common';

const describeLeft = (figures) => (figures ? (figures.available ?? 'Unlimited') : 'Not offered');

function describeYear({ before, after }) {
  if (!before || !after || before.available === null || after.available === null) return undefined;
  const [was, is] = [before, after].map(({ entitled, yearName }) => `${entitled} in ${yearName}`);
  return `Entitled to ${is}, was ${before.yearName === after.yearName ? before.entitled : was}`;
}

// Whose days remaining an edit of a leave type changes.
export default function TypeEffectsSheet({ effects: { changed, items }, onConfirm, onClose }) {
  return (
    <Sheet
      visible
      title={`This changes ${plural(changed, 'balance', 'balances')}`}
      onClose={onClose}
      footer={
        <Grid>
          <Button title="Keep editing" variant="outline" onPress={onClose} />
          <Button title="Save changes" onPress={onConfirm} />
        </Grid>
      }
    >
      <Text tone="secondary">These are the days remaining this year, before and after the change.</Text>
      <Card divided>
        {items.map((person) => (
          <ListRow
            key={person.id}
            title={person.fullName}
            subtitle={describeYear(person)}
            value={`${describeLeft(person.before)} → ${describeLeft(person.after)}`}
          />
        ))}
      </Card>
      {changed > items.length && <Text tone="secondary">And {changed - items.length} more.</Text>}
    </Sheet>
  );
}
