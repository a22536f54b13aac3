import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import { Row, Stack } from '../common';

const styles = StyleSheet.create({
  beside: { width: 180, paddingStart: SPACING.lg },
  above: { paddingHorizontal: SPACING.md },
  wide: { paddingEnd: SPACING.sm },
  narrow: { paddingHorizontal: SPACING.xs },
});

// One line of the grid: a label and a cell for each day. On a phone the label goes above, and the days keep their width.
export default function GridLine({ label, style, children, ...cellsProps }) {
  const { isWide } = useLayout();
  const Frame = isWide ? Row : Stack;
  return (
    <Frame gap="sm" style={[isWide ? styles.wide : styles.narrow, style]}>
      {!!label && <View style={isWide ? styles.beside : styles.above}>{label}</View>}
      <Row gap="none" align="stretch" grow={isWide} {...cellsProps}>
        {children}
      </Row>
    </Frame>
  );
}
