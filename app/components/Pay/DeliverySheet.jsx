import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner, Button, Card, Sheet, Text } from '../common';
import DeliveredRow from './DeliveredRow';
import WithdrawSheet from './WithdrawSheet';

function whyPaper({ canSignIn, activated }) {
  if (!canSignIn) return 'They cannot sign in. Send paper, or give them documents-only access.';
  return activated
    ? 'They have not agreed to electronic delivery.'
    : 'They have not activated their account. Send paper, or issue them a new code.';
}

// One person's documents of a period, with the ways to correct them.
export default function DeliverySheet({ person, what, onClose }) {
  const navigation = useNavigation();
  const { id, fullName, documents, needsPaper } = person;
  const [withdrawing, setWithdrawing] = useState(null);

  const publish = () => {
    const { kind, period, spansTwoYears, taxYearStart, formName } = documents[0] ?? what;
    onClose();
    navigation.navigate('PublishOne', {
      employeeId: id,
      kind,
      period,
      spansTwoYears,
      ...(formName && { formName }),
      ...(taxYearStart && { taxYearStart }),
    });
  };

  if (withdrawing) {
    return (
      <WithdrawSheet
        path={`/pay-documents/${withdrawing.id}`}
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
      {needsPaper && <Banner tone="warning" title="Needs paper" message={whyPaper(person)} />}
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
