import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { FlushRowsContext } from './contexts';
import Text from './Text';

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  heading: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});

// One slice of a card, so that a virtualised list still reads as one. A section's first row carries its heading.
export default function GroupedRow({ heading, isTop, isFirst, isLast, children }) {
  const { colors } = useTheme();
  return (
    <View style={isFirst && !isTop && { paddingTop: SPACING.xl }}>
      {isFirst && !!heading && (
        <Text variant="strong" tone="secondary" level={2} style={styles.heading}>
          {heading}
        </Text>
      )}
      <View
        style={[
          styles.row,
          isFirst && styles.first,
          isLast && styles.last,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <FlushRowsContext value>{children}</FlushRowsContext>
      </View>
    </View>
  );
}
