import { useId } from 'react';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import Mark from './Mark';
import Stack from './Stack';
import Text from './Text';
import Toggle from './Toggle';
import Touchable from './Touchable';

const ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  minHeight: HEIGHT.target,
  borderRadius: RADIUS.sm,
};

// A whole row that acts as one checkbox, radio button or switch, by its `role`.
export default function OptionRow({ role, label, description, checked, disabled, style, ...rest }) {
  const descriptionId = useId();
  return (
    <Touchable
      {...rest}
      {...(!!description && { 'aria-describedby': descriptionId, accessibilityHint: description })}
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      shrink={false}
      activeStyle={{ opacity: 0.9 }}
      style={[ROW, style, disabled && { opacity: 0.5 }]}
    >
      {role !== 'switch' && <Mark checked={checked} round={role === 'radio'} />}
      <Stack gap="xxs" style={{ flexGrow: 1, flexShrink: 1 }}>
        <Text>{label}</Text>
        {!!description && (
          <Text id={descriptionId} variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </Stack>
      {role === 'switch' && <Toggle checked={checked} />}
    </Touchable>
  );
}
