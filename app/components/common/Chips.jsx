import { ScrollView, StyleSheet, View } from 'react-native';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Text from './Text';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: {
    minHeight: HEIGHT.target,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    outlineOffset: -2,
  },
  chip: { borderWidth: 1, borderRadius: RADIUS.pill, paddingHorizontal: 14, paddingVertical: SPACING.sm },
});

// A strip of filters, one of which is on. `options` are `{value, label, count?}`; `label` names the strip.
export default function Chips({ label = 'Filter', options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const fill = selected ? colors.button : colors.card;
        return (
          <Touchable
            key={String(option.value)}
            selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.chip, { backgroundColor: fill, borderColor: selected ? fill : colors.border }]}
            >
              <Text variant="label" style={{ color: selected ? colors.onButton : colors.text }}>
                {option.count ? `${option.label} · ${option.count}` : option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
