import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { signatureOf } from '../../utils/claimsCopies';
import newId from '../../utils/newId';
import useAutosave from '../useAutosave';
import { useLocalDraftChanges } from './useLocalDrafts';

const knownOfServer = (draft) => ({
  claimId: draft.claimId,
  savedAt: draft.serverSavedAt,
  signature: draft.isOnServer && signatureOf(draft),
  unanswered: draft.unanswered,
});

/**
 * Keeps the form's `{template, values, openKey}` on the device as it changes, with what is known of the server's
 * copy. A form in which nothing was entered leaves no draft. What another tab stored is never written over:
 * `onOtherTab({hasChanges})` is called instead, where `hasChanges` says that this form holds something unstored.
 */
export default function useKeptDraft({ stored, start, onOtherTab }, { template, values, openKey }) {
  const { discardReceipts } = useLocalDraftChanges();
  const [isKept, setKept] = useState(Boolean(stored.draft));
  const content = useMemo(() => ({ template, values, openKey }), [template, values, openKey]);
  const [opening] = useState(() => ({
    content,
    signature: signatureOf(start),
    server: knownOfServer(start),
    writer: newId(),
  }));
  const server = useRef(opening.server);
  // The signature of the device's copy, as this form last read or wrote it.
  const onDevice = useRef(stored.draft && opening.signature);
  const hasEnded = useRef(false);
  const latest = useRef();
  useLayoutEffect(() => {
    latest.current = content;
  });

  const isOnServer = () => signatureOf(latest.current) === server.current.signature;
  const hasChanges = () => signatureOf(latest.current) !== (onDevice.current ?? opening.signature);
  const isRival = (draft) =>
    Boolean(draft) &&
    draft.writer !== opening.writer &&
    ![onDevice.current, signatureOf(latest.current)].includes(signatureOf(draft));

  async function save() {
    if (hasEnded.current) return;
    let written;
    await stored.update((draft) => {
      if (isRival(draft)) return undefined;
      const { claimId, savedAt: serverSavedAt, unanswered } = server.current;
      written = {
        ...latest.current,
        claimId,
        serverSavedAt,
        unanswered,
        isOnServer: isOnServer(),
        writer: opening.writer,
      };
      return written;
    });
    if (written) {
      onDevice.current = signatureOf(written);
      setKept(true);
    } else await onOtherTab({ hasChanges: hasChanges() });
  }

  const isWorthSaving = () => hasChanges() || (onDevice.current && latest.current !== opening.content);
  const { failure, setFailure, saveNow } = useAutosave(content, save, isWorthSaving);

  const onStored = useEffectEvent((draft) => {
    if (hasEnded.current || draft?.writer === opening.writer) return;
    const wasRemoved = !draft && onDevice.current && !hasChanges();
    if (isRival(draft) || wasRemoved) onOtherTab({ hasChanges: hasChanges() });
    else if (draft?.serverSavedAt > (server.current.savedAt ?? '')) server.current = knownOfServer(draft);
  });
  const { watch } = stored;
  useEffect(() => watch((draft) => onStored(draft)), [watch]);

  return {
    isKept,
    failure,
    saveNow,
    content: () => latest.current,
    server: () => server.current,
    hasEnded: () => hasEnded.current,

    /** Whether the form holds anything that the server was never sent. */
    hasUnsent: () => !isOnServer() && (Boolean(onDevice.current) || hasChanges()),

    /** Notes what the server holds: `{claimId, savedAt, signature}`, and any `unanswered` save. */
    noteServer(known) {
      server.current = known;
      return saveNow().catch(setFailure);
    },

    /** Writes no more, and leaves the device's copy as it is. */
    stop() {
      hasEnded.current = true;
    },

    /** Ends the draft on this device, photos and all. */
    async end() {
      hasEnded.current = true;
      await stored.discard();
      await discardReceipts(latest.current.values);
    },
  };
}
