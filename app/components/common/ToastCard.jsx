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

export default function ToastCard({ tone, title, message, action }) {
  const { colors, shadows } = useTheme();
  const act = () => {
    hideToast();
    action.onPress();
  };
  return (
    <Row
      role="alert"
      style={[CARD, shadows.floating, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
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
