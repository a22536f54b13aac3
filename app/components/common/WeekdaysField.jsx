import { memo } from 'react';
import { HEIGHT, RADIUS } from '../../constants';
import useLayout from '../../hooks/useLayout';
import useTheme from '../../hooks/useTheme';
import { WEEKDAY_NAMES } from '../../utils/format';
import Field from './Field';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';
import useField from './useField';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
// Below this, seven targets of 44 points do not fit on a line, and the weekend takes a second one.
const ONE_LINE_FROM = 388;
const ON_ONE_LINE = { flex: 1, maxWidth: 56 };
const ON_TWO_LINES = { width: '19%' };
const DAY = {
  minHeight: HEIGHT.button,
  justifyContent: 'center',
  borderRadius: RADIUS.md,
  borderWidth: 1,
};

// `value` is a sorted array of ISO weekdays, where Monday is 1.
function WeekdaysField({ value, onChange, ...props }) {
  const { colors, tone } = useTheme();
  const { isWide, width } = useLayout();
  const wraps = width < ONE_LINE_FROM;
  const field = useField(props);
  const isOn = (day) => !!value?.includes(day);
  const toggle = (pressed) => onChange(WEEKDAYS.filter((day) => isOn(day) !== (day === pressed)));
  const on = { backgroundColor: colors.accent, borderColor: colors.accent };
  const off = { backgroundColor: colors.card, borderColor: tone('neutral').border };

  return (
    <Field {...field.frame}>
      <Row wrap={wraps} gap={isWide ? 'sm' : 'xxs'} role="group" {...field.naming}>
        {WEEKDAYS.map((day) => (
          <Touchable
            key={day}
            ref={day === 1 ? field.ref : undefined}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[day - 1]}
            aria-checked={isOn(day)}
            disabled={props.disabled}
            onPress={() => toggle(day)}
            style={[DAY, wraps ? ON_TWO_LINES : ON_ONE_LINE, isOn(day) ? on : off]}
          >
            <Text
              variant="label"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={{ color: isOn(day) ? colors.onAccent : colors.secondary }}
            >
              {WEEKDAY_NAMES[day - 1].slice(0, 3)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

export default memo(WeekdaysField);
