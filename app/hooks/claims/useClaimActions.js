import { useNavigation } from '@react-navigation/native';
import { isClosed } from '../../../core/claims/rules/claims';
import { useCopyClaimMutation, useWithdrawClaimMutation } from '../../services/api/claims';
import { formatMoney } from '../../utils/format';
import useAction from '../useAction';
import useSession from '../useSession';

/** The one thing that a claim's owner can do with it next, as a Button's props. */
export default function useClaimActions(claim) {
  const navigation = useNavigation();
  const { employee } = useSession();
  const [withdraw] = useWithdrawClaimMutation();
  const [copy] = useCopyClaimMutation();
  const open = ({ id, draftKey, status }) =>
    status === 'draft'
      ? navigation.navigate('ClaimForm', { draftKey })
      : navigation.push('ClaimDetail', { id });

  const withdrawing = useAction({
    question: {
      title: 'Withdraw this claim?',
      message: 'It leaves your approver’s queue. You can copy it into a new draft afterwards.',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it',
      tone: 'danger',
    },
    send: () => withdraw(claim.id).unwrap(),
    done: () => ({ title: 'Claim withdrawn' }),
    failure: 'Not withdrawn',
  });

  const copying = useAction({
    send: () => copy(claim.id).unwrap(),
    done(draft) {
      open(draft);
      const changes = [
        draft.notCopied.length > 0 && `The form has changed. Left out: ${draft.notCopied.join(', ')}.`,
        draft.total !== claim.total && `It now comes to ${formatMoney(draft.total, draft.currency)}.`,
      ];
      const message = changes.filter(Boolean).join(' ') || undefined;
      return draft.status === 'draft' && { title: 'Copied into a new draft', message };
    },
    failure: 'Not copied',
  });

  const successor = claim?.successor;
  if (successor?.status === 'draft')
    return { title: 'Continue the new draft', onPress: () => open(successor) };
  if (successor)
    return {
      title: `Open its successor, ${successor.reference}`,
      variant: 'outline',
      onPress: () => open(successor),
    };
  if (claim?.employeeId !== employee.id || claim.status === 'approved') return null;
  if (claim.status === 'draft') return { title: 'Edit draft', onPress: () => open(claim) };
  return isClosed(claim)
    ? { title: 'Copy to a new draft', icon: 'copy-outline', loading: copying.isRunning, onPress: copying.run }
    : {
        title: 'Withdraw claim',
        variant: 'outline',
        tone: 'danger',
        loading: withdrawing.isRunning,
        onPress: withdrawing.run,
      };
}
