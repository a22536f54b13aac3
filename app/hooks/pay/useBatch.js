import { useNavigation } from '@react-navigation/native';
import { useDiscardPayBatchMutation, usePayBatchQuery } from '../../services/api/pay';
import useAction from '../useAction';

const POLL_MS = 600;

export default function useBatch(id) {
  const navigation = useNavigation();
  const query = usePayBatchQuery(id);
  const [remove] = useDiscardPayBatchMutation();

  const { currentData, error } = query;
  const isAtWork = ['reading', 'publishing'].includes(currentData?.status) && error?.status !== 404;
  usePayBatchQuery(id, { skip: !isAtWork, pollingInterval: POLL_MS });

  const discarding = useAction({
    question: {
      title: 'Discard this batch?',
      message: 'Nothing in it has been published. You can upload the files again.',
      confirmLabel: 'Discard batch',
      tone: 'danger',
    },
    send: () => remove(id).unwrap(),
    done: () => navigation.goBack(),
    failure: 'Not discarded',
  });

  return { query, discard: discarding.run };
}
