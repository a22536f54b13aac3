import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import useTheme from '../../hooks/useTheme';
import { formatDate } from '../../utils/format';
import Button from './Button';
import Field from './Field';
import PickerButton from './PickerButton';
import Sheet from './Sheet';
import useField from './useField';

const MONDAY = 1;

// A time is put on a day without a clock change, so that every HH:mm exists.
const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Choose a date',
    pattern: 'yyyy-MM-dd',
    display: 'inline',
    toDate: parseISO,
    toText: formatDate,
  },
  time: {
    icon: 'time-outline',
    placeholder: 'Choose a time',
    pattern: 'HH:mm',
    display: 'spinner',
    toDate: (time) => parseISO(`2001-01-10T${time}`),
    toText: (time) => time,
  },
};

// DateField and TimeField on phones: the system's dialog on Android, its picker in a sheet on iOS.
export default function MomentField({ mode, value, onChange, min, max, ...props }) {
  const { colors, isDark } = useTheme();
  const field = useField(props);
  const [draft, setDraft] = useState(null);
  const { icon, placeholder, pattern, display, toDate, toText } = MODES[mode];
  const picker = {
    mode,
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };

  function startingPoint() {
    const wanted = value || format(new Date(), pattern);
    if (min && wanted < min) return toDate(min);
    return toDate(max && wanted > max ? max : wanted);
  }

  function choose(date) {
    setDraft(null);
    onChange(format(date, pattern));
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
