import { useNavigation } from '@react-navigation/native';
import { useTimeCorrectionQuery, useWithdrawTimeCorrectionMutation } from '../../services/api/attendance';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import useSession from '../useSession';

/** One correction, with `withdraw` and `correctAgain` where the person may do so. */
export default function useCorrection(id) {
  const navigation = useNavigation();
  const { employee, isAdmin } = useSession();
  const query = useTimeCorrectionQuery(id);
  const [sendWithdrawal, { isLoading: isWithdrawing }] = useWithdrawTimeCorrectionMutation();
  const { employeeId, status, source, inDate, inTime, outTime } = query.currentData ?? {};
  const isOwn = employeeId === employee.id;
  const mayWithdraw = isOwn && status === 'pending' && source === 'employee';
  const mayCorrect = Boolean(status) && !mayWithdraw && (isOwn || isAdmin);

  async function withdraw() {
    const question = { title: 'Withdraw this correction?', confirmLabel: 'Withdraw', tone: 'danger' };
    if (!(await confirm(question))) return;
    const { error } = await sendWithdrawal(id);
    showToast(
      error
        ? { tone: 'danger', title: 'Not withdrawn', message: error.message }
        : { title: 'Correction withdrawn' },
    );
  }

  const correctAgain = () =>
    navigation.replace('TimeCorrectionForm', { replacesId: id, employeeId, date: inDate, inTime, outTime });

  return {
    query,
    isWithdrawing,
    withdraw: mayWithdraw && withdraw,
    correctAgain: mayCorrect && correctAgain,
  };
}
