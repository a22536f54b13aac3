import { useNavigation } from '@react-navigation/native';
import { Badge, Card, ListRow } from '../common';
import useWaiting from './useWaiting';

function MenuRow({ row }) {
  const navigation = useNavigation();
  const { count } = useWaiting(row);
  return (
    <ListRow
      icon={row.icon}
      title={row.title}
      subtitle={row.description}
      trailing={count ? <Badge count={count} /> : null}
      onPress={() => navigation.navigate(row.screen, row.params)}
    />
  );
}

export default function MenuRows({ rows }) {
  return (
    <Card divided>
      {rows.map((row) => (
        <MenuRow key={row.title} row={row} />
      ))}
    </Card>
  );
}
