import useDecision from '../../hooks/approvals/useDecision';
import { Button, FormError, IconButton, Row } from '../common';
import kinds from './kinds';
import ReassignSheet from './ReassignSheet';
import RemarkSheet from './RemarkSheet';

const SHARE = { flexGrow: 1 };

// The footer under a step that the caller can decide or reassign. Give it the step's id as its `key`.
export default function DecisionBar({ step, disabled, onDecided }) {
  const { sheet, openSheet, closeSheet, decide, approve, isApproving, error } = useDecision(step, onDecided);
  const { canDecide, canReassign } = step;
  const { amendment } = kinds[step.itemType];

  return (
    <>
      <FormError error={error} />
      {canDecide && !!amendment && (
        <Button
          title={amendment.title}
          icon={amendment.icon}
          variant="plain"
          size="small"
          disabled={disabled}
          onPress={() => openSheet('amend')}
        />
      )}
      {canDecide ? (
        <Row wrap gap="xs">
          {canReassign && (
            <IconButton icon="swap-horizontal" label="Reassign" onPress={() => openSheet('reassign')} />
          )}
          <IconButton
            icon="chatbox-ellipses-outline"
            label="Add a remark"
            onPress={() => openSheet('approved')}
          />
          <Row gap="sm" style={SHARE}>
            <Button
              title="Reject"
              variant="outline"
              tone="danger"
              disabled={disabled}
              style={SHARE}
              onPress={() => openSheet('rejected')}
            />
            <Button
              title="Approve"
              loading={isApproving}
              disabled={disabled}
              style={SHARE}
              onPress={approve}
            />
          </Row>
        </Row>
      ) : (
        canReassign && (
          <Button title="Reassign" icon="swap-horizontal" onPress={() => openSheet('reassign')} />
        )
      )}
      {sheet === 'amend' && <amendment.Sheet step={step} onDecide={decide} onClose={closeSheet} />}
      {sheet === 'reassign' && <ReassignSheet step={step} onClose={closeSheet} />}
      {(sheet === 'approved' || sheet === 'rejected') && (
        <RemarkSheet
          decision={sheet}
          requesterName={step.requesterName}
          onDecide={decide}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export const offersAction = (step) => Boolean(step?.canDecide || step?.canReassign);
