import { useNavigation } from '@react-navigation/native';
import { Card, Section } from '../common';
import DocumentRow from './DocumentRow';

export default function HomeDocuments({ home: { newDocuments } }) {
  const navigation = useNavigation();
  if (newDocuments.length === 0) return null;
  return (
    <Section
      title="New pay documents"
      action={{
        title: 'See all',
        label: 'See all pay documents',
        onPress: () => navigation.navigate('PayDocuments'),
      }}
    >
      <Card divided>
        {newDocuments.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Card>
    </Section>
  );
}
