import { useNavigation } from '@react-navigation/native';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { currentHolder } from '../../utils/approvals';
import { Icon, Row, Stack, Text, Touchable } from '../common';

const BOX = {
  minHeight: HEIGHT.target,
  borderWidth: 1,
  borderRadius: RADIUS.md,
  paddingHorizontal: SPACING.md,
  paddingVertical: SPACING.sm,
};

// Under a value that waits to change: what was asked for (children) and who has it. It opens the request.
export default function PendingNote({ change, children }) {
  const navigation = useNavigation();
  const { tint, border } = useTheme().tone('warning');
  const holder = currentHolder(change.trail);
  return (
    <Touchable
      style={[BOX, { backgroundColor: tint, borderColor: border }]}
      onPress={() => navigation.navigate('ProfileChangeDetail', { id: change.id })}
    >
      <Row gap="sm">
        <Icon name="time" size="sm" tone="warning" />
        <Stack grow gap="none">
          <Text variant="caption" tone="warning">
            {holder ? `Pending · with ${holder}` : 'Pending'}
          </Text>
          <Text>{children}</Text>
        </Stack>
        <Icon name="chevron-forward" size="sm" tone="warning" />
      </Row>
    </Touchable>
  );
}
