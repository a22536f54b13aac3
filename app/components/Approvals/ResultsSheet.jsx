import { Button, Card, ListRow, Sheet, Text } from '../common';
import kinds from './kinds';

const outcomeOf = ({ error, step }) => {
  if (error) return error.message;
  return step.status === 'approved' ? 'Approved' : 'Approved, and sent to the next step';
};

// What became of each step that was approved together. `results` are the server's, each with its queue `row`.
export default function ResultsSheet({ results, onClose }) {
  const failed = results.filter(({ error }) => error);
  const approved = results.filter(({ error }) => !error);
  return (
    <Sheet
      visible
      title={`${approved.length} of ${results.length} approved`}
      onClose={onClose}
      footer={<Button title="Done" onPress={onClose} />}
    >
      <Card divided>
        {[...failed, ...approved].map(({ row, ...result }) => (
          <ListRow
            key={row.id}
            icon={result.error ? 'alert-circle' : 'checkmark'}
            tone={result.error ? 'danger' : 'success'}
            title={row.requesterName}
            subtitle={kinds[row.itemType].summarize(row.summary).title}
          >
            <Text variant="label" tone={result.error ? 'danger' : 'success'}>
              {outcomeOf(result)}
            </Text>
          </ListRow>
        ))}
      </Card>
    </Sheet>
  );
}
