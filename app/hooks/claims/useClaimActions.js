import { useNavigation } from '@react-navigation/native';
import { isClosed } from '../../../core/claims/rules/claims';
import { useCopyClaimMutation, useWithdrawClaimMutation } from '../../services/api/claims';
import { confirm } from '../../utils/confirm';
import { formatMoney } from '../../utils/format';
import { showToast } from '../../utils/toast';
import useSession from '../useSession';

/** The one thing that a claim's owner can do with it next, as a Button's props, and why it failed. */
export default function useClaimActions(claim) {
  const navigation = useNavigation();
  const { employee } = useSession();
  const [withdraw, withdrawal] = useWithdrawClaimMutation();
  const [copy, copying] = useCopyClaimMutation();
  const edit = ({ id, draftKey }) => navigation.navigate('ClaimForm', { draftKey, claimId: id });

  async function askToWithdraw() {
    const question = {
      title: 'Withdraw this claim?',
      message: 'It leaves your approver’s queue. You can copy it into a new draft afterwards.',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it',
      tone: 'danger',
    };
    if ((await confirm(question)) && (await withdraw(claim.id)).data) showToast({ title: 'Claim withdrawn' });
  }

  async function copyToDraft() {
    const { data: draft } = await copy(claim.id);
    if (!draft) return undefined;
    const changes = [
      draft.notCopied.length > 0 && `The form has changed. Left out: ${draft.notCopied.join(', ')}.`,
      draft.total !== claim.total && `It now comes to ${formatMoney(draft.total, draft.currency)}.`,
    ];
    if (draft.status !== 'draft') return navigation.push('ClaimDetail', { id: draft.id });
    showToast({ title: 'Copied into a new draft', message: changes.filter(Boolean).join(' ') || undefined });
    return edit(draft);
  }

  if (claim?.successor) {
    const { successor } = claim;
    const isDraft = successor.status === 'draft';
    return {
      action: {
        title: isDraft ? 'Continue the new draft' : `Open its successor, ${successor.reference}`,
        variant: isDraft ? undefined : 'outline',
        onPress: () => (isDraft ? edit(successor) : navigation.push('ClaimDetail', { id: successor.id })),
      },
    };
  }
  if (claim?.employeeId !== employee.id) return {};
  if (claim.status === 'draft') return { action: { title: 'Edit draft', onPress: () => edit(claim) } };
  if (isClosed(claim)) {
    return {
      error: copying.error,
      action: {
        title: 'Copy to a new draft',
        icon: 'copy-outline',
        loading: copying.isLoading,
        onPress: copyToDraft,
      },
    };
  }
  const withdrawing = {
    title: 'Withdraw claim',
    variant: 'outline',
    tone: 'danger',
    loading: withdrawal.isLoading,
    onPress: askToWithdraw,
  };
  return { error: withdrawal.error, action: claim.status === 'pending' && withdrawing };
}
