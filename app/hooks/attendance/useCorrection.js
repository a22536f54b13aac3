import { useNavigation } from '@react-navigation/native';
import { useTimeCorrectionQuery, useWithdrawTimeCorrectionMutation } from '../../services/api/attendance';
import useAction from '../useAction';
import useSession from '../useSession';

/** One correction, with `withdraw` and `correctAgain` where the person may do so. */
export default function useCorrection(id) {
  const navigation = useNavigation();
  const { employee, isAdmin } = useSession();
  const query = useTimeCorrectionQuery(id);
  const [sendWithdrawal] = useWithdrawTimeCorrectionMutation();
  const { employeeId, status, source, inDate, inTime, outTime } = query.currentData ?? {};
  const isOwn = employeeId === employee.id;
  const mayWithdraw = isOwn && status === 'pending' && source === 'employee';
  const mayCorrect = Boolean(status) && !mayWithdraw && (isOwn || isAdmin);

  const withdrawal = useAction({
    question: { title: 'Withdraw this correction?', confirmLabel: 'Withdraw', tone: 'danger' },
    send: () => sendWithdrawal(id).unwrap(),
    done: () => ({ title: 'Correction withdrawn' }),
    failure: 'Not withdrawn',
  });

  const correctAgain = () =>
    navigation.replace('TimeCorrectionForm', { replacesId: id, employeeId, date: inDate, inTime, outTime });

  return {
    query,
    isWithdrawing: withdrawal.isRunning,
    withdraw: mayWithdraw && withdrawal.run,
    correctAgain: mayCorrect && correctAgain,
  };
}
