import { useInviteEmployeeMutation, useUpdateEmployeeMutation } from '../../services/api/people';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import useServerFacts from '../account/useServerFacts';

const showFailure = (error) =>
  showToast({ tone: 'danger', title: 'Nothing was changed', message: error.message });

export default function useEmployeeAccess({ id, fullName, email, activated }) {
  const [issue, invitation] = useInviteEmployeeMutation();
  const { sendsMail, isLoading } = useServerFacts();
  const [update] = useUpdateEmployeeMutation();

  const change = (fields, title) =>
    update({ id, ...fields })
      .unwrap()
      .then(() => showToast({ title }), showFailure);

  async function issueCode(handOver) {
    const { data, error } = await issue({ id, handOver, keepOpenCode: true });
    if (!error) return data;
    if (error.code !== 'code_open') throw error;
    const agreed = await confirm({
      title: 'Replace their code?',
      message: `${fullName} has a code that is still unused. It stops working if you issue another.`,
      confirmLabel: 'Replace code',
    });
    return agreed && issue({ id, handOver }).unwrap();
  }

  async function mailCode() {
    const issued = await issueCode(false).catch(showFailure);
    if (issued?.mailed) showToast({ title: `A link is on its way to ${email}` });
  }

  async function invite() {
    const question = {
      title: 'Issue a reset code?',
      message: `Whoever has the code can set a new password for ${fullName}. Its use is logged, and shown to them.`,
      confirmLabel: 'Issue code',
    };
    if (!activated || (await confirm(question))) await issueCode(true).catch(showFailure);
  }

  async function reactivate() {
    const agreed = await confirm({
      title: `Reactivate ${fullName}?`,
      message:
        'They get their role back, and their end date is cleared. Leave that was cancelled stays cancelled.',
      confirmLabel: 'Reactivate',
    });
    if (agreed) await change({ active: true }, `${fullName} is back on the staff`);
  }

  return {
    // Until the server has said whether it sends mail, "Reset password" could mean either way of giving a code.
    isReady: !isLoading,
    inviteCode: invitation.data?.inviteCode,
    invite,
    mailCode: sendsMail && email ? mailCode : undefined,
    closeInvite: invitation.reset,
    reactivate,
    allowDocuments: (documentsOnly) =>
      change({ active: false, documentsOnly }, documentsOnly ? 'Pay documents opened' : 'Access ended'),
  };
}
