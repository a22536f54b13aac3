import { Row, Text } from '../common';

// `entries` are `{mark, label}`; false ones are left out.
export default function Legend({ entries, ...rest }) {
  return (
    <Row wrap style={{ rowGap: 2 }} {...rest}>
      {entries.filter(Boolean).map(({ mark, label }) => (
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
