import useSession from '../../hooks/useSession';
import { APPROVER_RULES, describeFigure } from '../../utils/approvals';
import { Icon, Row, StatusPill } from '../common';

// A flow's steps along a line.
export default function FlowChain({ module, steps }) {
  const { currency } = useSession().company;
  const labelOf = ({ approverRule, approverName, canApprove, above }) =>
    [
      approverName ?? APPROVER_RULES[approverRule].label,
      canApprove === false && '(unavailable)',
      above && `above ${describeFigure(module, above, currency)}`,
    ]
      .filter(Boolean)
      .join(' ');
  return (
    <Row wrap gap="xs" style={{ paddingTop: 4 }}>
      {steps
        .map((step, index) => ({ ...step, number: index + 1 }))
        .map((step) => (
          <Row key={step.number} gap="xs" style={{ maxWidth: '100%' }}>
            {step.number > 1 && <Icon name="arrow-forward" size="xs" tone="secondary" />}
            <StatusPill
              icon={APPROVER_RULES[step.approverRule].icon}
              label={labelOf(step)}
              {...(step.canApprove === false && { tone: 'warning' })}
            />
          </Row>
        ))}
    </Row>
  );
}
