import { Keyboard, Platform, View } from 'react-native';
import { HEIGHT, SPACING } from '../../constants';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

const BUTTON = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.sm,
  minHeight: HEIGHT.field - 2,
  paddingHorizontal: SPACING.lg,
};

// The box of a field whose value is picked, not typed.
export default function PickerButton({ field, text, placeholder, icon, disabled, onPress, onClear }) {
  const { ref, frame } = field;
  const shown = text || placeholder;
  // On the web a button has no value, so its name carries it.
  const announced =
    Platform.OS === 'web' ? { 'aria-label': `${frame.label}: ${shown}` } : { 'aria-valuetext': shown };
  const open = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <View style={field.boxStyle}>
      <Touchable {...field.naming} {...announced} ref={ref} disabled={disabled} onPress={open} style={BUTTON}>
        <Text tone={text && !disabled ? undefined : 'secondary'} style={{ flex: 1, fontSize: 16 }}>
          {shown}
        </Text>
        {!onClear && <Icon name={icon} tone="secondary" />}
      </Touchable>
      {!!onClear && (
        <IconButton icon="close-circle" label={`Clear ${frame.label}`} tone="secondary" onPress={onClear} />
      )}
    </View>
  );
}
