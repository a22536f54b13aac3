import {
  useDeleteClaimDraftMutation,
  useSaveClaimDraftMutation,
  useSubmitClaimMutation,
} from '../../services/api/claimDrafts';
import { ensureUploaded } from '../../services/files';
import { gistOf, signatureOf } from '../../utils/claimsCopies';
import { receiptsOf, toClaimBody } from '../../utils/claimsForm';
import { confirm } from '../../utils/confirm';
import { formatMoney } from '../../utils/format';

const CLASHES_NAMED = 3;

const uploadReceipt = (receipt, index) =>
  ensureUploaded(receipt).catch((error) => {
    if (error.status === 0) throw error;
    throw Object.assign(new Error(error.message), {
      fields: { [`items.${index}.receiptFileId`]: error.message },
    });
  });

/** A likely duplicate is never refused, but the claimant hears of it before the approver does. */
export function agreesDespiteDuplicates({ items }) {
  const lines = items.flatMap(({ clashes }, index) =>
    clashes
      .filter(({ flag }) => flag === 'possible_duplicate')
      .map(({ message }) => `Item ${index + 1}: ${message}`),
  );
  const more = lines.length > CLASHES_NAMED ? [`And ${lines.length - CLASHES_NAMED} more.`] : [];
  return (
    lines.length === 0 ||
    confirm({
      title: 'Possible duplicate',
      message: [...lines.slice(0, CLASHES_NAMED), ...more].join('\n'),
      confirmLabel: 'Submit anyway',
      cancelLabel: 'Review',
    })
  );
}

/** The server's figure is asked about, since the form's may be old, or may lack an item's year. */
export const agreesToLimit = ({ total, payable, currency }) =>
  payable === total ||
  Number(payable) === 0 ||
  confirm({
    title: `${formatMoney(payable, currency)} of ${formatMoney(total, currency)} can be paid`,
    message: 'The rest is above your yearly limit.',
    confirmLabel: `Claim ${formatMoney(payable, currency)}`,
    cancelLabel: 'Go back',
  });

/** Thrown once the person has been shown another copy of the draft, so it has nothing to add. */
export const OVERTAKEN = new Error('');

/** What the server is asked to do with a draft. `kept` is from useDraftCopies, and each call says what it was made from. */
export default function useClaimSending(draftKey, kept) {
  const [saveDraft] = useSaveClaimDraftMutation();
  const [submit] = useSubmitClaimMutation();
  const [remove] = useDeleteClaimDraftMutation();

  async function requireLatest() {
    if (!(await kept.isStillLatest())) throw OVERTAKEN;
  }

  async function explain(error) {
    if ([404, 409].includes(error.status)) await requireLatest();
    throw error;
  }

  return {
    async store({ values, template }) {
      if (kept.server().unanswered) await requireLatest();
      const fileIds = await Promise.all(receiptsOf(values).map(uploadReceipt));
      const { items, ...claim } = toClaimBody(values, template);
      const body = {
        ...claim,
        versionPass: template.versionPass,
        items: items.map((item, index) => ({ ...item, receiptFileId: fileIds[index] })),
      };
      const signature = signatureOf({ values, template });
      await kept.noteServer({ ...kept.server(), unanswered: { gist: gistOf(body), signature } });
      if (kept.hasEnded()) throw OVERTAKEN;
      const savedAt = kept.server().savedAt ?? null;
      const saved = await saveDraft({ draftKey, body: { ...body, savedAt } })
        .unwrap()
        .catch(explain);
      await kept.noteServer({ claimId: saved.id, savedAt: saved.savedAt, signature });
      return saved;
    },

    submit: ({ id, savedAt }) => submit({ id, savedAt }).unwrap().catch(explain),

    async remove() {
      const { claimId, unanswered } = kept.server();
      if (claimId || unanswered) await requireLatest();
      if (kept.server().claimId) await remove(kept.server().claimId).unwrap().catch(explain);
    },
  };
}
