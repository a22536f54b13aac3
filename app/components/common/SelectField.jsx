import { Picker } from '@react-native-picker/picker';
import { memo, useState } from 'react';
import { Platform, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Button from './Button';
import Field from './Field';
import Icon from './Icon';
import PickerButton from './PickerButton';
import Sheet from './Sheet';
import useField from './useField';

const keyOf = (value) => String(value ?? '');

// `options` are `{value, label}`. With nothing chosen the value is ''.
function SelectField({ options, value, onChange, placeholder = 'Choose…', ...props }) {
  const { colors } = useTheme();
  const field = useField(props);
  const [isOpen, setOpen] = useState(false);
  const { label, required, disabled } = props;

  const chosen = options.find((option) => keyOf(option.value) === keyOf(value));
  const offersBlank = options.some((option) => keyOf(option.value) === '');
  const needsBlank = !offersBlank && !(required && chosen);
  const choices = needsBlank ? [{ value: '', label: placeholder }, ...options] : options;

  // Android's list has the system's colours, whichever theme the app is in, so its items keep theirs.
  const itemColor = Platform.OS === 'android' ? undefined : colors.text;
  const drawPicker = (pickerProps) => (
    <Picker
      selectedValue={keyOf(chosen?.value)}
      onValueChange={(key) => onChange(choices.find((choice) => keyOf(choice.value) === key).value)}
      enabled={field.isEditable}
      {...pickerProps}
    >
      {choices.map((choice) => (
        <Picker.Item
          key={keyOf(choice.value)}
          value={keyOf(choice.value)}
          label={choice.label}
          color={itemColor}
        />
      ))}
    </Picker>
  );

  if (Platform.OS === 'ios') {
    const close = () => setOpen(false);
    return (
      <Field {...field.frame}>
        <PickerButton
          field={field}
          text={chosen?.label}
          placeholder={placeholder}
          icon="chevron-down"
          disabled={disabled}
          onPress={() => setOpen(true)}
        />
        <Sheet
          visible={isOpen}
          title={label}
          onClose={close}
          footer={<Button title="Done" onPress={close} />}
        >
          {drawPicker()}
        </Sheet>
      </Field>
    );
  }

  const ink = !chosen && { color: colors.secondary };
  const webStyle = {
    appearance: 'none',
    paddingEnd: 44,
    borderRadius: RADIUS.lg,
    backgroundColor: field.fill,
  };
  return (
    <Field {...field.frame}>
      {Platform.OS === 'web' ? (
        <View style={field.boxStyle}>
          {drawPicker({ ...field.control, style: [field.inputStyle, field.bareStyle, webStyle, ink] })}
          <Icon
            name="chevron-down"
            tone="secondary"
            style={{ position: 'absolute', end: SPACING.lg, pointerEvents: 'none' }}
          />
        </View>
      ) : (
        <View style={[field.boxStyle, { paddingHorizontal: SPACING.sm }]}>
          {drawPicker({
            accessibilityLabel: label,
            prompt: label,
            dropdownIconColor: colors.secondary,
            style: [{ flex: 1, color: colors.text }, ink],
          })}
        </View>
      )}
    </Field>
  );
}

export default memo(SelectField);
