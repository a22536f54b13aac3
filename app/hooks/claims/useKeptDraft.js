import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { toClaimBody } from '../../utils/claimsForm';
import useAutosave from '../useAutosave';
import { discardReceipts } from './useLocalDrafts';

const signatureOf = ({ values, template }) => JSON.stringify(toClaimBody(values, template));

/**
 * Keeps the form's `{template, values, openKey}` on the device as it changes, with what is known of the server's
 * copy. A form in which nothing was entered leaves no draft.
 */
export default function useKeptDraft(stored, start, { template, values, openKey }) {
  const [isKept, setKept] = useState(Boolean(stored.draft));
  const [opening] = useState(() => signatureOf(start));
  const server = useRef({
    claimId: start.claimId,
    savedAt: start.serverSavedAt,
    signature: start.isOnServer && opening,
  });
  const hasWritten = useRef(Boolean(stored.draft));
  const hasEnded = useRef(false);
  const content = useMemo(() => ({ template, values, openKey }), [template, values, openKey]);
  const latest = useRef();
  useLayoutEffect(() => {
    latest.current = content;
  });

  const isOnServer = () => signatureOf(latest.current) === server.current.signature;

  async function save() {
    if (hasEnded.current) return;
    hasWritten.current = true;
    const { claimId, savedAt: serverSavedAt } = server.current;
    await stored.save({ ...latest.current, claimId, serverSavedAt, isOnServer: isOnServer() });
    setKept(true);
  }

  const isWorthSaving = () => hasWritten.current || signatureOf(latest.current) !== opening;
  const { failure, setFailure, saveNow } = useAutosave(content, save, isWorthSaving);

  return {
    isKept,
    failure,
    saveNow,
    isOnServer,
    claimId: () => server.current.claimId,

    /** Notes that the server now holds `sent` as this claim. */
    noteSent(claim, sent) {
      server.current = { claimId: claim.id, savedAt: claim.savedAt, signature: signatureOf(sent) };
      return saveNow().catch(setFailure);
    },

    /** Ends the draft on this device, photos and all. */
    async end() {
      hasEnded.current = true;
      await stored.discard();
      await discardReceipts(latest.current.values);
    },
  };
}
