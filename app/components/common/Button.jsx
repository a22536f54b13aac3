import { ActivityIndicator } from 'react-native';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const SIZES = {
  small: { minHeight: HEIGHT.target, borderRadius: RADIUS.md, paddingHorizontal: SPACING.md },
  medium: { minHeight: HEIGHT.button, borderRadius: RADIUS.md, paddingHorizontal: SPACING.lg },
  large: { minHeight: HEIGHT.largeButton, borderRadius: RADIUS.lg, paddingHorizontal: SPACING.xl },
};

const BASE = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: SPACING.sm,
  maxWidth: '100%',
  minWidth: HEIGHT.target,
  paddingVertical: SPACING.sm,
  borderWidth: 1,
};

function paint({ colors, tone }, variant, toneName, disabled) {
  if (disabled) {
    const quiet = variant !== 'plain' && { fill: colors.field, edge: colors.border };
    return { ink: colors.secondary, ...quiet };
  }
  const { tint, border, text } = tone(toneName ?? 'accent');
  return {
    filled: { fill: toneName ? text : colors.button, ink: colors.onButton },
    outline: {
      fill: colors.card,
      edge: tone(toneName).border,
      ink: toneName ? text : colors.text,
      hover: colors.field,
    },
    tinted: { fill: tint, edge: border, ink: text },
    plain: { ink: text, hover: tint },
  }[variant];
}

// `variant` is filled (a screen's one main action), outline, tinted or plain; `size` small, medium or large.
// `label` replaces the title for screen readers where several buttons share one.
export default function Button({
  title,
  label = title,
  variant = 'filled',
  tone,
  size = 'medium',
  icon,
  loading = false,
  disabled = false,
  onPress,
  style,
  ...rest
}) {
  const { fill = 'transparent', edge = fill, ink, hover } = paint(useTheme(), variant, tone, disabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[BASE, SIZES[size], { backgroundColor: fill, borderColor: edge }, style]}
      activeStyle={hover ? { backgroundColor: hover } : { opacity: 0.92 }}
      {...rest}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={ink} />}
      {!loading && icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={ink} />}
      <Text variant={size === 'large' ? 'heading' : 'strong'} align="center" style={{ color: ink }}>
        {title}
      </Text>
    </Touchable>
  );
}
