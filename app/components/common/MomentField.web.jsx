import { unstable_createElement as createElement, View } from 'react-native-web';
import useTheme from '../../hooks/useTheme';
import Field from './Field';
import useField from './useField';

// Without a maximum, browsers let the year run to six digits.
const LAST_DATE = '9999-12-31';

// DateField and TimeField on the web: the browser's own inputs, whose values are YYYY-MM-DD and HH:mm.
export default function MomentField({ mode, value, onChange, min, max, onSubmitEditing, ...props }) {
  const { isDark } = useTheme();
  const field = useField(props);
  const input = createElement('input', {
    ...field.control,
    type: mode,
    value: value ?? '',
    min: min || undefined,
    max: max || (mode === 'date' ? LAST_DATE : undefined),
    disabled: !field.isEditable,
    onChange: (event) => onChange(event.target.value),
    onKeyDown: (event) => event.key === 'Enter' && onSubmitEditing?.(),
    style: [field.inputStyle, field.bareStyle, { paddingEnd: 10, colorScheme: isDark ? 'dark' : 'light' }],
  });
  return (
    <Field {...field.frame}>
      <View style={field.boxStyle}>{input}</View>
    </Field>
  );
}
