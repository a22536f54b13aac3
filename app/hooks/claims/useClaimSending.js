import { useSaveClaimDraftMutation, useSubmitClaimMutation } from '../../services/api/claims';
import { ensureUploaded } from '../../services/files';
import { receiptsOf, toClaimBody } from '../../utils/claimsForm';
import { confirm } from '../../utils/confirm';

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

/** The two calls that make a claim. The draft's key makes the first safe to repeat. */
export default function useClaimSending(draftKey) {
  const [saveDraft] = useSaveClaimDraftMutation();
  const [submit] = useSubmitClaimMutation();
  return {
    async store({ values, template }) {
      const fileIds = await Promise.all(receiptsOf(values).map(uploadReceipt));
      const { items, ...claim } = toClaimBody(values, template);
      const body = {
        ...claim,
        versionPass: template.versionPass,
        items: items.map((item, index) => ({ ...item, receiptFileId: fileIds[index] })),
      };
      return saveDraft({ draftKey, body }).unwrap();
    },
    submit: (id) => submit(id).unwrap(),
  };
}
