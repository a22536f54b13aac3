import useAction from '../../hooks/useAction';
import { useReassignStepMutation } from '../../services/api/approvals';
import { Sheet } from '../common';
import PeopleSearch from '../People/PeopleSearch';

export default function ReassignSheet({ step, onClose }) {
  const [reassign] = useReassignStepMutation();
  const reassignment = useAction({
    send: ({ id: approverId }) => reassign({ id: step.id, approverId }).unwrap(),
    done(_answer, { fullName }) {
      onClose();
      return { title: `Reassigned to ${fullName}` };
    },
    failure: 'Not reassigned',
  });

  return (
    <Sheet visible scroll={false} title="Reassign to" onClose={onClose}>
      <PeopleSearch
        chosenIds={[step.approverId]}
        approversOnly
        exceptId={step.requesterId}
        onPick={reassignment.run}
      />
    </Sheet>
  );
}
