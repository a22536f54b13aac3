import { useNavigation } from '@react-navigation/native';
import { useTimeCorrectionQuery, useWithdrawTimeCorrectionMutation } from '../../services/api/attendance';
import { correctionOfTimes } from '../../utils/attendance';
import useAction from '../useAction';
import useSession from '../useSession';

/** One correction, with `withdraw` and `correctAgain` where the person may do so. */
export default function useCorrection(id) {
  const navigation = useNavigation();
  const { employee } = useSession();
  const query = useTimeCorrectionQuery(id);
  const [sendWithdrawal] = useWithdrawTimeCorrectionMutation();
  const { employeeId, status, source, canCorrect, outTime } = query.currentData ?? {};
  const isOwn = employeeId === employee.id;
  const mayWithdraw = isOwn && status === 'pending' && source === 'employee';
  const mayCorrect = Boolean(canCorrect) && !mayWithdraw;

  const withdrawal = useAction({
    question: { title: 'Withdraw this correction?', confirmLabel: 'Withdraw', tone: 'danger' },
    send: () => sendWithdrawal(id).unwrap(),
    done: () => ({ title: 'Correction withdrawn' }),
    failure: 'Not withdrawn',
  });

  const correctAgain = () =>
    navigation.replace('TimeCorrectionForm', {
      replacesId: id,
      employeeId,
      ...correctionOfTimes(query.currentData, !outTime),
    });

  return {
    query,
    isWithdrawing: withdrawal.isRunning,
    withdraw: mayWithdraw && withdrawal.run,
    correctAgain: mayCorrect && correctAgain,
  };
}
