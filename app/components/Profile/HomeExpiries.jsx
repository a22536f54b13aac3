import { useNavigation } from '@react-navigation/native';
import { Card, Section } from '../common';
import ExpiryRow from './ExpiryRow';

export default function HomeExpiries({ home: { expiries = [], staffExpiries = [] } }) {
  const navigation = useNavigation();
  const shown = [...expiries, ...staffExpiries.filter(({ id }) => !expiries.some((own) => own.id === id))];
  if (shown.length === 0) return null;
  const seeAll = {
    title: 'See all',
    label: 'See all expiring dates',
    onPress: () => navigation.navigate('Expiries'),
  };
  return (
    <Section title="Expiring dates" action={staffExpiries.length > 0 && seeAll}>
      <Card divided>
        {shown.map((expiry) => (
          <ExpiryRow key={expiry.id} expiry={expiry} />
        ))}
      </Card>
    </Section>
  );
}
