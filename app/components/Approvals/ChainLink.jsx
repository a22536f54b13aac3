import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { Icon, Row, Stack, Text } from '../common';

const NODE = { width: 28, height: 28, borderRadius: RADIUS.pill, borderWidth: 1 };

// One link of a vertical chain: a round node with an `icon` or a `number`, joined by a line to the next.
export default function ChainLink({ icon, number, tone = 'neutral', isLast = false, children }) {
  const theme = useTheme();
  const { tint, border } = theme.tone(tone);
  return (
    <Row role="listitem" align="stretch">
      <Stack aria-hidden align="center" gap="none">
        <Stack align="center" justify="center" style={[NODE, { backgroundColor: tint, borderColor: border }]}>
          {icon ? (
            <Icon name={icon} size="sm" tone={tone} />
          ) : (
            <Text variant="label" tone={tone} allowFontScaling={false}>
              {number}
            </Text>
          )}
        </Stack>
        {!isLast && <View style={{ flex: 1, width: 2, backgroundColor: theme.tone('neutral').border }} />}
      </Stack>
      <Stack grow gap="xs" style={{ paddingTop: SPACING.xs, paddingBottom: isLast ? 0 : SPACING.xl }}>
        {children}
      </Stack>
    </Row>
  );
}
