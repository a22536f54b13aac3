import { SPACING } from '../../constants';
import Button from './Button';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';

// `action` is Button's props, such as `{title, icon, onPress}`. `compact` suits a card.
export default function EmptyState({
  icon = 'file-tray-outline',
  tone = 'accent',
  title,
  message,
  action,
  compact,
}) {
  return (
    <Stack
      align="center"
      style={{ paddingVertical: compact ? SPACING.sm : SPACING.xxxl, paddingHorizontal: SPACING.lg }}
    >
      <IconTile icon={icon} tone={tone} size={52} />
      <Stack gap="xs" style={{ width: '100%', maxWidth: 340 }}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {!!action && <Button variant="outline" {...action} />}
    </Stack>
  );
}
