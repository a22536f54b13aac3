import { useContext, useState } from 'react';
import { WhileLockedContext } from '../../components/common/contexts';
import { useDecideStepMutation } from '../../services/api/approvals';
import { showToast } from '../../utils/toast';

const TOASTS = {
  approved: (name) => ({ title: `Approved ${name}'s request` }),
  pending: (name) => ({ title: `Approved ${name}'s request`, message: 'It has gone on to the next step.' }),
  rejected: (name) => ({ tone: 'info', title: `Rejected ${name}'s request` }),
};

export default function useDecision(step, onDecided) {
  const [sheet, openSheet] = useState(null);
  const [error, setError] = useState(null);
  const [send, { isLoading }] = useDecideStepMutation();
  const whileLocked = useContext(WhileLockedContext);
  const closeSheet = () => openSheet(null);

  async function decide(verdict) {
    setError(null);
    try {
      const { status } = await send({ id: step.id, ...verdict }).unwrap();
      closeSheet();
      showToast(TOASTS[status](step.requesterName));
      onDecided();
    } catch (refusal) {
      if (refusal.code !== 'step_closed') throw refusal;
      // The refreshed step takes the decision bar away, and with it any error shown there.
      closeSheet();
      showToast({ tone: 'warning', title: 'Your decision was not recorded', message: refusal.message });
    }
  }

  const approve = () => whileLocked(() => decide({ decision: 'approved' })).catch(setError);

  return { sheet, openSheet, closeSheet, decide, approve, isApproving: isLoading && !sheet, error };
}
