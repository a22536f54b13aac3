import { useNavigation } from '@react-navigation/native';
import { useDiscardPayBatchMutation, usePayBatchQuery } from '../../services/api/pay';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';

const POLL_MS = 600;

export default function useBatch(id) {
  const navigation = useNavigation();
  const query = usePayBatchQuery(id);
  const [remove] = useDiscardPayBatchMutation();

  const { currentData, error } = query;
  const isAtWork = ['reading', 'publishing'].includes(currentData?.status) && error?.status !== 404;
  usePayBatchQuery(id, { skip: !isAtWork, pollingInterval: POLL_MS });

  async function discard() {
    const isSure = await confirm({
      title: 'Discard this batch?',
      message: 'Nothing in it has been published. You can upload the files again.',
      confirmLabel: 'Discard batch',
      tone: 'danger',
    });
    if (!isSure) return;
    const answer = await remove(id);
    if (answer.error) showToast({ tone: 'danger', title: 'Not discarded', message: answer.error.message });
    else navigation.goBack();
  }

  return { query, discard };
}
