import { memo, useState } from 'react';
import { TextInput, View } from 'react-native';
import { SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import useField from './useField';

const MULTILINE = { minHeight: 104, paddingVertical: SPACING.lg, textAlignVertical: 'top' };

// Other props go to the TextInput. `secureTextEntry` adds a button that reveals the text; `suffix` is a unit.
function TextField({
  label,
  hideLabel = false,
  value,
  onChange,
  error,
  hint,
  required,
  disabled,
  style,
  onBlur,
  register,
  icon,
  suffix,
  trailing,
  multiline = false,
  secureTextEntry = false,
  onSubmitEditing,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const [revealed, setRevealed] = useState(false);
  const field = useField({ label, error, hint, required, disabled, style, onBlur, register });

  return (
    <Field {...field.frame} label={hideLabel ? undefined : label}>
      <View style={field.boxStyle}>
        {!!icon && (
          <Icon name={icon} tone="secondary" style={{ marginStart: SPACING.lg, marginEnd: -SPACING.sm }} />
        )}
        <TextInput
          {...field.control}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={multiline ? undefined : onSubmitEditing}
          readOnly={!field.isEditable}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !revealed}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[field.inputStyle, multiline && MULTILINE]}
          {...inputProps}
        />
        {!!suffix && (
          <Text tone="secondary" style={{ flexShrink: 0, marginEnd: SPACING.lg }}>
            {suffix}
          </Text>
        )}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            tone="secondary"
            onPress={() => setRevealed(!revealed)}
            style={{ marginEnd: SPACING.xs }}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

export default memo(TextField);
