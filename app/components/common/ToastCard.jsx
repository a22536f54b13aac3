import { RADIUS, SPACING, WIDTH } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { TONE_ICONS } from '../../utils/status';
import { hideToast } from '../../utils/toast';
import Button from './Button';
import IconTile from './IconTile';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const CARD = {
  width: '92%',
  maxWidth: WIDTH.dialog,
  padding: SPACING.md,
  borderRadius: RADIUS.lg,
  borderWidth: 1,
};

// With no action to offer it lets presses through to the header beneath.
export default function ToastCard({ tone, title, message, action }) {
  const { colors, shadows, isDark, tone: toneOf } = useTheme();
  const surface = { backgroundColor: isDark ? colors.field : colors.card, borderColor: toneOf(tone).border };
  const act = () => {
    hideToast();
    action.onPress();
  };
  return (
    <Row role="alert" style={[CARD, shadows.floating, surface, !action && { pointerEvents: 'none' }]}>
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size={36} />
      <Stack grow gap="xxs">
        {!!title && <Text variant="strong">{title}</Text>}
        {!!message && (
          <Text variant="label" tone="secondary">
            {message}
          </Text>
        )}
      </Stack>
      {!!action && <Button title={action.label} variant="tinted" size="small" onPress={act} />}
    </Row>
  );
}
