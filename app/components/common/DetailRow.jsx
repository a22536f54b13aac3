import { useContext } from 'react';
import { HEIGHT, SPACING } from '../../constants';
import { FlushRowsContext } from './contexts';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const FLUSH = { minHeight: HEIGHT.button, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md + 1 };

// A label with its value, or with children. A value too long for the line moves below the label.
export default function DetailRow({ label, value, tone, strong = false, children }) {
  const flush = useContext(FlushRowsContext);
  const isBlank = value == null || value === '';
  return (
    <Row wrap gap="lg" justify="space-between" style={[{ rowGap: SPACING.xxs }, flush && FLUSH]}>
      <Text tone="secondary">{label}</Text>
      <Stack gap="xs" align="flex-start" style={{ maxWidth: '100%' }}>
        {!(isBlank && children) && (
          <Text
            selectable
            variant={strong ? 'strong' : 'body'}
            tone={isBlank ? 'secondary' : tone}
            style={{ maxWidth: '100%' }}
          >
            {isBlank ? '—' : value}
          </Text>
        )}
        {children}
      </Stack>
    </Row>
  );
}
