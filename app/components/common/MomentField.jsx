import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import useTheme from '../../hooks/useTheme';
import { formatDate } from '../../utils/format';
import { fromPickerDate, PICKER_ZONE, readDeviceClock, toPickerDate } from '../../utils/pickerDates';
import Button from './Button';
import Field from './Field';
import PickerButton from './PickerButton';
import Sheet from './Sheet';
import useField from './useField';

const MONDAY = 1;

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Choose a date',
    display: 'inline',
    toText: formatDate,
  },
  time: {
    icon: 'time-outline',
    placeholder: 'Choose a time',
    display: 'spinner',
    toText: (time) => time,
  },
};

// DateField and TimeField on phones: the system's dialog on Android, its picker in a sheet on iOS.
export default function MomentField({ mode, value, onChange, min, max, ...props }) {
  const { colors, isDark } = useTheme();
  const field = useField(props);
  const [draft, setDraft] = useState(null);
  const { icon, placeholder, display, toText } = MODES[mode];
  const picker = {
    mode,
    timeZoneName: PICKER_ZONE,
    minimumDate: min ? toPickerDate(mode, min) : undefined,
    maximumDate: max ? toPickerDate(mode, max) : undefined,
  };

  function withinBounds(wanted) {
    if (min && wanted < min) return min;
    return max && wanted > max ? max : wanted;
  }

  const startingPoint = () => toPickerDate(mode, withinBounds(value || readDeviceClock(mode)));

  function choose(date) {
    setDraft(null);
    onChange(fromPickerDate(mode, date));
  }

  const open = () => {
    if (Platform.OS !== 'android') setDraft(startingPoint());
    else {
      const onValueChange = (event, date) => choose(date);
      DateTimePickerAndroid.open({
        ...picker,
        value: startingPoint(),
        firstDayOfWeek: MONDAY,
        onValueChange,
      });
    }
  };

  return (
    <Field {...field.frame}>
      <PickerButton
        field={field}
        text={toText(value)}
        placeholder={placeholder}
        icon={icon}
        disabled={props.disabled}
        onPress={open}
        onClear={value && !props.required && !props.disabled ? () => onChange('') : undefined}
      />
      <Sheet
        visible={!!draft}
        title={props.label}
        onClose={() => setDraft(null)}
        footer={<Button title="Done" onPress={() => choose(draft)} />}
      >
        <DateTimePicker
          {...picker}
          value={draft}
          display={display}
          accentColor={colors.accent}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(event, date) => setDraft(date)}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </Field>
  );
}
