import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { formatAbsence } from '../../utils/leaveText';
import { Text } from '../common';
import GridLine from './GridLine';

const HALF = { position: 'absolute', top: 0, bottom: 0, width: '50%' };

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.sm },
  cell: {
    flex: 1,
    height: 28,
    marginHorizontal: 1,
    borderRadius: 6,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  mark: { borderWidth: 1, borderRadius: 6 },
  pending: { borderStyle: 'dashed' },
  full: { ...HALF, width: '100%' },
  am: { ...HALF, start: 0 },
  pm: { ...HALF, end: 0 },
  sample: { width: 16, height: 14, borderRadius: 4 },
});

// The fill of a day or a half day of leave. With no `part` it is a sample, for the legend.
export function AbsenceMark({ part = 'sample', pending }) {
  const { border, text } = useTheme().tone(pending ? 'warning' : 'accent');
  return (
    <View
      style={[
        styles.mark,
        pending && styles.pending,
        styles[part],
        { backgroundColor: border, borderColor: text },
      ]}
    />
  );
}

// A colleague and when they are away. Never why.
export default function PersonDays({ person: { fullName, dates }, days }) {
  const { colors } = useTheme();
  return (
    <GridLine
      style={styles.line}
      label={<Text variant="strong">{fullName}</Text>}
      accessible
      role="img"
      aria-label={`${fullName}: ${dates.length > 0 ? `away ${formatAbsence(dates).join('; ')}` : 'no leave'}`}
    >
      {days.map(({ date, dayOff }) => {
        const parts = dates.filter((day) => day.date === date);
        return (
          <View key={date} style={[styles.cell, dayOff && { backgroundColor: colors.field }]}>
            {parts.map(({ part, pending }) => (
              <AbsenceMark key={part} part={part} pending={pending} />
            ))}
            <Text
              variant="caption"
              align="center"
              maxFontSizeMultiplier={1.3}
              tone={parts.length > 0 ? undefined : 'secondary'}
            >
              {Number(date.slice(8))}
            </Text>
          </View>
        );
      })}
    </GridLine>
  );
}
