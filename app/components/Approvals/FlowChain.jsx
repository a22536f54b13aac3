import { APPROVER_RULES } from '../../utils/approvals';
import { Icon, Row, StatusPill } from '../common';

// A flow's steps along a line.
export default function FlowChain({ steps }) {
  return (
    <Row wrap gap="xs" style={{ paddingTop: 4 }}>
      {steps
        .map((step, index) => ({ ...step, number: index + 1 }))
        .map(({ approverRule, approverName, canApprove, number }) => (
          <Row key={number} gap="xs" style={{ maxWidth: '100%' }}>
            {number > 1 && <Icon name="arrow-forward" size="xs" tone="secondary" />}
            <StatusPill
              {...APPROVER_RULES[approverRule]}
              {...(approverName && { label: approverName })}
              {...(canApprove === false && { label: `${approverName} (unavailable)`, tone: 'warning' })}
            />
          </Row>
        ))}
    </Row>
  );
}
