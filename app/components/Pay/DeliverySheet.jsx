import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner, Button, Card, Sheet, Text } from '../common';
import DeliveredRow from './DeliveredRow';
import WithdrawDocumentSheet from './WithdrawDocumentSheet';

// One person's documents of a period, with the ways to correct them.
export default function DeliverySheet({ person, what, onClose }) {
  const navigation = useNavigation();
  const { id, fullName, documents, needsPaper, canSignIn } = person;
  const [withdrawing, setWithdrawing] = useState(null);

  const publish = () => {
    const { kind, period, spansTwoYears, formName } = documents[0] ?? what;
    onClose();
    navigation.navigate('PublishOne', {
      employeeId: id,
      kind,
      period,
      spansTwoYears,
      ...(formName && { formName }),
    });
  };

  if (withdrawing) {
    return (
      <WithdrawDocumentSheet
        document={withdrawing}
        fullName={fullName}
        onClose={() => setWithdrawing(null)}
      />
    );
  }
  return (
    <Sheet
      visible
      title={fullName}
      onClose={onClose}
      footer={
        <Button title={documents.length > 0 ? 'Replace or add' : 'Publish a document'} onPress={publish} />
      }
    >
      {needsPaper && (
        <Banner
          tone="warning"
          title="Needs paper"
          message={
            canSignIn
              ? 'They have not agreed to electronic delivery.'
              : 'They cannot sign in. Send paper, or give them documents-only access.'
          }
        />
      )}
      {documents.length === 0 ? (
        <Text tone="secondary">Nothing has been published to them for this period.</Text>
      ) : (
        <Card divided>
          {documents.map((document) => (
            <DeliveredRow key={document.id} document={document} onWithdraw={setWithdrawing} />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
