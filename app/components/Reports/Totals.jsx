import { formatFigure } from '../../utils/reports';
import { Row, Stack, Text } from '../common';

// The figures of a whole report or of one row, its main one first and largest.
export default function Totals({ report: { figures, main }, values, currency }) {
  const names = [main, ...Object.keys(figures).filter((name) => name !== main)];
  return (
    <Row wrap align="flex-end" gap="sm" style={{ columnGap: 28 }}>
      {names.map((name) => (
        <Stack key={name} gap="xxs" style={[{ maxWidth: '100%' }, name === main && { width: '100%' }]}>
          <Text variant="caption" tone="secondary">
            {figures[name].title}
          </Text>
          <Text variant={name === main ? 'display' : 'heading'}>
            {formatFigure(figures[name], values[name], name === main && currency)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
