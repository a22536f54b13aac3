import { StyleSheet } from 'react-native';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Field from './Field';
import OptionRow from './OptionRow';
import Row from './Row';
import useField from './useField';

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: HEIGHT.button,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  stacked: { width: '100%', gap: SPACING.md, paddingVertical: SPACING.md },
});

// What ChoiceField and MultiChoiceField share. Options flow along a line unless one has a description.
export default function OptionGroup({ role, options, isChecked, onPick, ...props }) {
  const { colors, tone } = useTheme();
  const field = useField(props);
  const isStacked = options.some((option) => option.description);
  const restingBorder = props.error ? tone('danger').text : tone('neutral').border;

  return (
    <Field {...field.frame}>
      <Row wrap gap="sm" align="stretch" role={role === 'radio' ? 'radiogroup' : 'group'} {...field.naming}>
        {options.map((option, index) => {
          const checked = isChecked(option.value);
          return (
            <OptionRow
              key={String(option.value)}
              ref={index === 0 ? field.ref : undefined}
              role={role}
              label={option.label}
              description={option.description}
              checked={checked}
              disabled={props.disabled || option.disabled}
              onPress={() => onPick(option.value)}
              style={[
                styles.option,
                isStacked && styles.stacked,
                checked
                  ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
                  : { backgroundColor: colors.card, borderColor: restingBorder },
              ]}
            />
          );
        })}
      </Row>
    </Field>
  );
}
