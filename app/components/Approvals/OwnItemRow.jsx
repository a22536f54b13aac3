import { useNavigation } from '@react-navigation/native';
import { ListRow, StatusPill } from '../common';
import kinds from './kinds';

export default function OwnItemRow({ item: { itemType, itemId, summary, status } }) {
  const navigation = useNavigation();
  const { icon, summarize, ownScreen } = kinds[itemType];
  return (
    <ListRow
      {...summarize(summary)}
      icon={icon}
      trailing={<StatusPill status={status} />}
      onPress={() => navigation.navigate(...ownScreen(itemId))}
    />
  );
}
