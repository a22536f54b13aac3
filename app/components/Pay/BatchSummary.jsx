import useCompanyTime from '../../hooks/useCompanyTime';
import { formatInstant } from '../../utils/format';
import { batchPill, documentTitle } from '../../utils/pay';
import { Card, Row, Stack, StatusPill, Text } from '../common';

export default function BatchSummary({ batch, children }) {
  const { utcOffsetMinutes } = useCompanyTime();
  return (
    <Card>
      <Stack gap="xs">
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <Text variant="title" level={2}>
            {documentTitle(batch)}
          </Text>
          <StatusPill {...batchPill(batch)} />
        </Row>
        <Text
          variant="label"
          tone="secondary"
        >{`${batch.name} · ${formatInstant(batch.publishedAt ?? batch.createdAt, utcOffsetMinutes)}`}</Text>
      </Stack>
      {children}
    </Card>
  );
}
