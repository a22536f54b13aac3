import { SPACING } from '../../constants';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ label = 'Search', placeholder = label, value, onChange, ...rest }) {
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={placeholder}
      value={value}
      onChange={onChange}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        !!value && (
          <IconButton
            icon="close-circle"
            label="Clear"
            tone="secondary"
            onPress={() => onChange('')}
            style={{ marginEnd: SPACING.xs }}
          />
        )
      }
      {...rest}
    />
  );
}
