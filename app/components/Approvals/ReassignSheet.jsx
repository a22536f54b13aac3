import { useReassignStepMutation } from '../../services/api/approvals';
import { showToast } from '../../utils/toast';
import { FormError, Sheet } from '../common';
import PeopleSearch from '../People/PeopleSearch';

export default function ReassignSheet({ step, onClose }) {
  const [reassign, { error, isLoading }] = useReassignStepMutation();

  const pick = async ({ id: approverId, fullName }) => {
    if (isLoading || (await reassign({ id: step.id, approverId })).error) return;
    onClose();
    showToast({ title: `Reassigned to ${fullName}` });
  };

  return (
    <Sheet visible scroll={false} title="Reassign to" onClose={onClose}>
      <FormError error={error} />
      <PeopleSearch chosenIds={[step.approverId]} approversOnly exceptId={step.requesterId} onPick={pick} />
    </Sheet>
  );
}
