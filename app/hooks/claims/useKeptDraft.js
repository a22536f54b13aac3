import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { toClaimBody } from '../../utils/claimsForm';
import { discardReceipts } from './useLocalDrafts';

const WRITE_EVERY_MS = 250;

const signatureOf = ({ values, template }) => JSON.stringify(toClaimBody(values, template));

/**
 * Keeps the form's `{template, values, openKey}` on the device as it changes, with what is known of the server's
 * copy. A form in which nothing was entered leaves no draft.
 */
export default function useKeptDraft(stored, start, { template, values, openKey }) {
  const [failure, setFailure] = useState(null);
  const [isKept, setKept] = useState(Boolean(stored.draft));
  const [opening] = useState(() => signatureOf(start));
  const server = useRef({
    claimId: start.claimId,
    savedAt: start.serverSavedAt,
    signature: start.isOnServer && opening,
  });
  const writing = useRef({ timer: null, hasWritten: Boolean(stored.draft), hasEnded: false });
  const latest = useRef();
  useLayoutEffect(() => {
    latest.current = { template, values, openKey };
  });

  const isOnServer = () => signatureOf(latest.current) === server.current.signature;

  function stopTimer() {
    clearTimeout(writing.current.timer);
    writing.current.timer = null;
  }

  async function saveNow() {
    stopTimer();
    if (writing.current.hasEnded) return;
    writing.current.hasWritten = true;
    const { claimId, savedAt: serverSavedAt } = server.current;
    await stored.save({ ...latest.current, claimId, serverSavedAt, isOnServer: isOnServer() });
    setKept(true);
    setFailure(null);
  }

  const saveIfWaiting = useEffectEvent(() => {
    if (!writing.current.timer) return;
    stopTimer();
    if (writing.current.hasWritten || signatureOf(latest.current) !== opening) saveNow().catch(setFailure);
  });

  useEffect(() => {
    writing.current.timer ??= setTimeout(() => saveIfWaiting(), WRITE_EVERY_MS);
  }, [template, values, openKey]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveIfWaiting());
    return () => {
      subscription.remove();
      saveIfWaiting();
    };
  }, []);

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
      writing.current.hasEnded = true;
      await stored.discard();
      await discardReceipts(latest.current.values);
    },
  };
}
