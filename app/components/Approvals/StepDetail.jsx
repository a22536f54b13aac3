import { Suspense } from 'react';
import useCompanyTime from '../../hooks/useCompanyTime';
import { formatInstant } from '../../utils/format';
import { Avatar, NameTitle, QueryView, Row, SkeletonRows, Stack, StatusPill, Text } from '../common';
import kinds from './kinds';
import Trail from './Trail';

export function Request({ step }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const { label, Details } = kinds[step.itemType];
  return (
    <Stack gap="xxl">
      <Row>
        <Avatar name={step.requesterName} size={52} />
        <Stack grow gap="xxs">
          <Row wrap justify="space-between" style={{ rowGap: 2 }}>
            <NameTitle name={step.requesterName} level={2} />
            {step.status !== 'pending' && <StatusPill status={step.status} />}
          </Row>
          <Text variant="label" tone="secondary">
            {label} · {formatInstant(step.submittedAt, utcOffsetMinutes)}
          </Text>
        </Stack>
      </Row>
      <Suspense fallback={<SkeletonRows />}>
        <Details item={step.item} isWaiting={step.status === 'pending'} />
      </Suspense>
      <Trail trail={step.trail} />
    </Stack>
  );
}

// All that an approver reads before deciding. `query` is that of one step.
export default function StepDetail({ query }) {
  return <QueryView query={query}>{(step) => <Request key={step.id} step={step} />}</QueryView>;
}
