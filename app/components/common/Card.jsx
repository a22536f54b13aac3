import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { FlushRowsContext } from './contexts';
import Divider from './Divider';
import Touchable from './Touchable';

const withDividers = (children) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

// Padded, with `gap` between its children. `divided` holds ListRows or DetailRows from edge to edge instead.
export default function Card({ divided = false, gap = 'md', tone, onPress, style, children, ...rest }) {
  const theme = useTheme();
  const { tint, border } = tone ? theme.tone(tone) : { tint: theme.colors.card, border: theme.colors.border };
  const Surface = onPress ? Touchable : View;

  return (
    <Surface
      {...(onPress && { onPress: () => onPress(), activeStyle: { borderColor: theme.colors.control } })}
      style={[
        { backgroundColor: tint, borderColor: border, borderWidth: 1, borderRadius: RADIUS.card },
        theme.shadows.card,
        divided ? { overflow: 'hidden' } : { padding: SPACING.lg, gap: SPACING[gap] ?? gap },
        style,
      ]}
      {...rest}
    >
      <FlushRowsContext value={divided}>{divided ? withDividers(children) : children}</FlushRowsContext>
    </Surface>
  );
}
