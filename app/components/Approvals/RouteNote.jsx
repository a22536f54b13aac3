import { Icon, Row, Text } from '../common';

// Why a step went where it did.
export default function RouteNote({ children }) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="return-down-forward" size="sm" tone="secondary" style={{ marginTop: 1 }} />
      <Text variant="label" tone="secondary" style={{ flex: 1 }}>
        {children}
      </Text>
    </Row>
  );
}
