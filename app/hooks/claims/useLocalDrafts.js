import { discardAttachment } from '../../services/files';
import { receiptsOf } from '../../utils/claimsForm';
import { useDrafts } from '../useDraft';

const PREFIX = 'claim/';

export const draftNameOf = (draftKey) => PREFIX + draftKey;

export const discardReceipts = (values) => Promise.all(receiptsOf(values).map(discardAttachment));

/** The claim drafts on this device. `forget(draft)` deletes one with its photos. */
export default function useLocalDrafts() {
  const { drafts, discard, error } = useDrafts(PREFIX);
  return {
    error,
    drafts: drafts.map(({ name, savedAt, values }) => ({
      ...values,
      savedAt,
      draftKey: name.slice(PREFIX.length),
    })),
    async forget({ draftKey, values }) {
      await discard(draftNameOf(draftKey));
      await discardReceipts(values);
    },
  };
}
