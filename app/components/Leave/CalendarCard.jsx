import { SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import { Card } from '../common';

// Below this, seven days of 44 points fit only if the card reaches the screen's edges.
const INSET_FROM = 360;
const INSET = { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm };
const EDGE_TO_EDGE = {
  ...INSET,
  marginHorizontal: -SPACING.lg,
  paddingHorizontal: SPACING.xs,
  borderRadius: 0,
  borderStartWidth: 0,
  borderEndWidth: 0,
};

export default function CalendarCard({ style, children }) {
  const { width } = useLayout();
  return (
    <Card gap="sm" style={[width < INSET_FROM ? EDGE_TO_EDGE : INSET, style]}>
      {children}
    </Card>
  );
}
