import { discardAttachment } from '../../services/files';
import { receiptsOf } from '../../utils/claimsForm';
import { useDraftShelf, useDrafts } from '../useDraft';

const PREFIX = 'claim/';

export const draftNameOf = (draftKey) => PREFIX + draftKey;

/** Changes to this device's claim drafts, other than the one in a form. */
export function useLocalDraftChanges() {
  const shelf = useDraftShelf();

  // Two versions of one draft share their photos.
  async function discardReceipts(values) {
    const held = (await shelf.list(PREFIX)).flatMap((draft) => receiptsOf(draft.values.values));
    const isFree = (receipt) => !held.some((other) => other?.localId === receipt?.localId);
    await Promise.all(receiptsOf(values).filter(isFree).map(discardAttachment));
  }

  return {
    discardReceipts,
    add: (draftKey, content) => shelf.save(draftNameOf(draftKey), content),
    /** Deletes a draft with its photos. */
    async forget({ draftKey, values }) {
      await shelf.discard(draftNameOf(draftKey));
      await discardReceipts(values);
    },
  };
}

/** The claim drafts on this device. */
export default function useLocalDrafts() {
  const { drafts, error } = useDrafts(PREFIX);
  return {
    error,
    drafts: drafts.map(({ name, savedAt, values }) => ({
      ...values,
      savedAt,
      draftKey: name.slice(PREFIX.length),
    })),
  };
}
