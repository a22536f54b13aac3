import { useState } from 'react';
import { HOLDING_STATUSES } from '../../../core/leave/rules/slots';
import { useCancelLeaveMutation } from '../../services/api/leave';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import useCompanyTime from '../useCompanyTime';
import useSession from '../useSession';

const CANCELLING = {
  pending: {
    button: 'Cancel request',
    title: 'Cancel this request?',
    message: 'Its days go back to your balance at once.',
    confirmLabel: 'Yes, cancel it',
    done: 'Request cancelled',
  },
  approved: {
    button: 'Ask to cancel',
    title: 'Ask to cancel this leave?',
    message: 'The leave stands, and its days stay taken, until the cancellation is approved.',
    confirmLabel: 'Yes, ask',
    done: 'Cancellation requested',
  },
};

/** What the viewer can do with a request: cancel their own, or as an admin correct someone else's. */
export default function useLeaveDetail(request) {
  const { employee, isAdmin } = useSession();
  const { today } = useCompanyTime();
  const [send, { isLoading, error }] = useCancelLeaveMutation();
  const [sheet, setSheet] = useState(null);

  const isOwn = request?.employeeId === employee.id;
  const hasStarted = isOwn && request.status === 'approved' && request.startDate <= today;
  const wording = isOwn && !hasStarted && CANCELLING[request.status];

  async function cancel() {
    const { title, message, confirmLabel, done } = wording;
    if (!(await confirm({ title, message, confirmLabel, cancelLabel: 'Keep it', tone: 'danger' }))) return;
    if ((await send({ id: request.id })).data) showToast({ tone: 'success', title: done });
  }

  return {
    isOwn,
    hasStarted,
    error,
    cancelButton: wording && { title: wording.button, loading: isLoading, onPress: cancel },
    canCorrect: isAdmin && !isOwn && HOLDING_STATUSES.includes(request?.status),
    sheet,
    setSheet,
  };
}
