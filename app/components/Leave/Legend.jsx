import { Row, Text } from '../common';

// `entries` are `{mark, label}`.
export default function Legend({ entries, justify }) {
  return (
    <Row wrap justify={justify} style={{ rowGap: 2, flexShrink: 1 }}>
      {entries.map(({ mark, label }) => (
        <Row key={label} gap={6}>
          {mark}
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
