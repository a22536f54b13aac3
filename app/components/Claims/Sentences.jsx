import { Row, Stack, Text } from '../common';

export default function Sentences({ list }) {
  return (
    <Stack role="list" gap="xxs">
      {[...new Set(list)].map((sentence) => (
        <Row key={sentence} role="listitem" gap="sm" align="flex-start">
          <Text aria-hidden tone="secondary" style={{ flexShrink: 0 }}>
            •
          </Text>
          <Text>{sentence}</Text>
        </Row>
      ))}
    </Stack>
  );
}
