import { RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { TONE_ICONS } from '../../utils/status';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const BOX = { borderWidth: 1, borderRadius: RADIUS.lg, padding: SPACING.md };

// `action` is Button's props, such as `{title, onPress}`.
export default function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  style,
  children,
}) {
  const { tint, border } = useTheme().tone(tone);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
      align="flex-start"
      gap="sm"
      style={[BOX, { backgroundColor: tint, borderColor: border }, style]}
    >
      <Icon name={icon} tone={tone} />
      <Stack grow gap="xxs">
        {!!title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {!!message && <Text tone={title ? undefined : tone}>{message}</Text>}
        {children}
        {!!action && (
          <Button
            variant="outline"
            size="small"
            style={{ alignSelf: 'flex-start', marginTop: SPACING.sm }}
            {...action}
          />
        )}
      </Stack>
    </Row>
  );
}
