import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';
import Stack from './Stack';

// The box of a checkbox, or the circle of a radio button.
export default function Mark({ checked, round = false }) {
  const { colors } = useTheme();
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: 22,
        height: 22,
        borderRadius: round ? RADIUS.pill : 7,
        borderWidth: checked && round ? 7 : 1.5,
        borderColor: checked ? colors.accent : colors.control,
        backgroundColor: checked && !round ? colors.accent : colors.card,
      }}
    >
      {checked && !round && <Icon name="checkmark-sharp" size="sm" color={colors.onAccent} />}
    </Stack>
  );
}
