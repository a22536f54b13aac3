import { useWithdrawProfileChangeMutation } from '../../services/api/profile';
import useAction from '../useAction';

export default function useWithdrawal(id) {
  const [withdraw] = useWithdrawProfileChangeMutation();
  return useAction({
    question: {
      title: 'Withdraw this request?',
      message: 'Your record stays as it is. You can ask again later.',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it',
      tone: 'danger',
    },
    send: () => withdraw(id).unwrap(),
    done: () => ({ title: 'Request withdrawn' }),
    failure: 'Not withdrawn',
  });
}
