import { useNavigation } from '@react-navigation/native';
import { Section } from '../common';
import Balances from './Balances';

export default function HomeBalances({ home: { balances } }) {
  const navigation = useNavigation();
  const apply = { title: 'Apply', label: 'Apply for leave', onPress: () => navigation.navigate('LeaveForm') };
  return (
    <Section title="Leave balances" action={balances.length > 0 ? apply : undefined}>
      <Balances balances={balances} />
    </Section>
  );
}
