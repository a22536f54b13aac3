import { useWithdrawProfileChangeMutation } from '../../services/api/profile';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';

export default function useWithdrawal(id) {
  const [send, { isLoading, error }] = useWithdrawProfileChangeMutation();

  async function withdraw() {
    const agreed = await confirm({
      title: 'Withdraw this request?',
      message: 'Your record stays as it is. You can ask again later.',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it',
      tone: 'danger',
    });
    if (agreed && (await send(id)).data) showToast({ title: 'Request withdrawn' });
  }

  return { withdraw, isWithdrawing: isLoading, error };
}
