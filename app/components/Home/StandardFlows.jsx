import { flowInForce } from '../../../core/approvals/rules/flows';
import useAction from '../../hooks/useAction';
import { useSaveFlowMutation } from '../../services/api/approvals';
import { MODULES } from '../../utils/approvals';
import { Button, Card, Text } from '../common';

// Saves in one press the flows that each editor would open with.
export default function StandardFlows() {
  const [saveFlow] = useSaveFlowMutation();
  const saving = useAction({
    send: () =>
      Promise.all(
        Object.entries(MODULES).map(([module, flowModule]) => {
          const { steps } = flowInForce([], flowModule);
          return saveFlow({ module, steps, expected: { steps } }).unwrap();
        }),
      ),
    done: () => ({ title: 'Approvers saved', message: 'You can change them under Approval flows.' }),
    failure: 'Not all flows were saved',
  });

  return (
    <Card gap="md">
      <Text tone="secondary">
        As standard, each person’s manager approves leave and claims, and an admin approves profile changes.
      </Text>
      <Button
        title="Keep the standard approvers"
        variant="outline"
        loading={saving.isRunning}
        onPress={saving.run}
      />
    </Card>
  );
}
