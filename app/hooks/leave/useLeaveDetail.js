import { useState } from 'react';
import { HOLDING_STATUSES } from '../../../core/leave/rules/slots';
import { useCancelLeaveMutation } from '../../services/api/leave';
import useAction from '../useAction';
import useCompanyTime from '../useCompanyTime';
import useSession from '../useSession';

const CANCELLING = {
  pending: {
    button: 'Cancel request',
    title: 'Cancel this request?',
    message: 'Its days go back to your balance at once.',
    confirmLabel: 'Yes, cancel it',
  },
  approved: {
    button: 'Ask to cancel',
    title: 'Ask to cancel this leave?',
    message: 'The leave stands, and its days stay taken, until the cancellation is approved.',
    confirmLabel: 'Yes, ask',
  },
};

const OUTCOMES = { cancelled: 'Request cancelled', cancel_pending: 'Cancellation requested' };

/** What the viewer can do with a request: cancel their own, or as an admin correct someone else's. */
export default function useLeaveDetail(request) {
  const { employee, isAdmin } = useSession();
  const { today } = useCompanyTime();
  const [send] = useCancelLeaveMutation();
  const [sheet, setSheet] = useState(null);

  const isOwn = request?.employeeId === employee.id;
  const hasStarted = isOwn && request.status === 'approved' && request.startDate <= today;
  const wording = isOwn && !hasStarted && CANCELLING[request.status];

  const cancelling = useAction({
    question: { ...wording, cancelLabel: 'Keep it', tone: 'danger' },
    send: () => send({ id: request.id, expected: { status: request.status } }).unwrap(),
    done: ({ status }) => ({ title: OUTCOMES[status] }),
    failure: 'Not cancelled',
  });

  return {
    isOwn,
    hasStarted,
    cancelButton: wording && {
      title: wording.button,
      loading: cancelling.isRunning,
      onPress: cancelling.run,
    },
    canCorrect: isAdmin && !isOwn && HOLDING_STATUSES.includes(request?.status),
    sheet,
    setSheet,
  };
}
