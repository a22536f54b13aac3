import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { LockedContext } from '../../components/common/contexts';
import { fetchClaimByKey } from '../../services/api/claimDrafts';
import { gistOfClaim } from '../../utils/claimsCopies';
import { confirm } from '../../utils/confirm';
import { formatMoney, plural } from '../../utils/format';
import newId from '../../utils/newId';
import { showToast } from '../../utils/toast';
import useOnline from '../useOnline';
import useRefreshInView from '../useRefreshInView';
import useKeptDraft from './useKeptDraft';
import { useLocalDraftChanges } from './useLocalDrafts';

const bothChanged = (aboutOther = 'The other is from another tab.') => ({
  title: 'This draft was also changed elsewhere',
  message: `Both versions are kept among your drafts. ${aboutOther} Which do you want to go on with?`,
  confirmLabel: 'The other one',
  cancelLabel: 'This one',
});

const describeOther = ({ itemCount, total, currency }) =>
  `The other has ${plural(itemCount, 'item')}, for ${formatMoney(total, currency)}.`;

const SUBMITTED_WITHOUT = {
  title: 'This claim was already submitted, without your latest changes',
  message: 'Your version is kept as a new draft. To send it instead, withdraw the submitted claim first.',
  confirmLabel: 'Open the claim',
  cancelLabel: 'Stay here',
};

/**
 * A kept draft (see useKeptDraft) that stays in step with its other copies, on the server and in other tabs.
 * An unchanged form takes the newer copy. Where both changed, this one becomes a draft of its own.
 */
export default function useDraftCopies({ draftKey, start, stored, reopen }, content) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const isLocked = useContext(LockedContext);
  const localDrafts = useLocalDraftChanges();
  const onOtherTab = useRef();
  const kept = useKeptDraft({ stored, start, onOtherTab: (found) => onOtherTab.current(found) }, content);
  const openClaim = (id) => navigation.replace('ClaimDetail', { id });

  async function setApart(question, openOther) {
    const ownKey = newId();
    await localDrafts.add(ownKey, kept.content());
    reopen(ownKey);
    confirm(question).then((agreed) => agreed && openOther());
  }

  useLayoutEffect(() => {
    onOtherTab.current = ({ hasChanges }) => {
      kept.stop();
      return hasChanges ? setApart(bothChanged(), () => reopen(draftKey)) : reopen(draftKey);
    };
  });

  async function whenDeleted() {
    if (kept.hasUnsent()) {
      await kept.noteServer({});
      showToast({
        tone: 'info',
        title: 'This draft was deleted elsewhere',
        message: 'Your version is still on this device.',
      });
      return;
    }
    await kept.end();
    showToast({ tone: 'info', title: 'This draft has been deleted' });
    navigation.goBack();
  }

  async function whenOvertaken(claim) {
    const isDraft = claim.status === 'draft';
    if (kept.hasUnsent()) {
      await (isDraft
        ? setApart(bothChanged(describeOther(claim)), () => reopen(draftKey))
        : setApart(SUBMITTED_WITHOUT, () => openClaim(claim.id)));
      await kept.end();
      return;
    }
    await kept.end();
    if (isDraft) {
      showToast({
        tone: 'info',
        title: 'This draft was changed elsewhere',
        message: 'This is its latest version.',
      });
      reopen(draftKey);
    } else {
      showToast({ title: 'This claim has been submitted' });
      openClaim(claim.id);
    }
  }

  /** Acts on the server's copy, and resolves to whether this form's is still the latest. */
  async function compareWith(claim) {
    const { unanswered, savedAt: madeFrom } = kept.server();
    if (!claim) {
      if (madeFrom) await whenDeleted();
      return !madeFrom;
    }
    const isOwnSave = unanswered?.gist === gistOfClaim(claim);
    if (isOwnSave)
      await kept.noteServer({ claimId: claim.id, savedAt: claim.savedAt, signature: unanswered.signature });
    const isLatest = claim.status === 'draft' && (isOwnSave || claim.savedAt === madeFrom);
    if (!isLatest) await whenOvertaken(claim);
    return isLatest;
  }

  // An answer that crossed one of this form's own writes says nothing.
  const isIdle = useRef(false);
  useLayoutEffect(() => {
    isIdle.current = !isLocked;
    return () => {
      isIdle.current = false;
    };
  }, [isLocked]);

  async function look() {
    const before = kept.server();
    const claim = await fetchClaimByKey(draftKey);
    if (isIdle.current && !kept.hasEnded() && kept.server() === before) await compareWith(claim);
  }

  // A look that fails is made again, and a save is checked by the server in any case.
  const lookQuietly = () => isOnline && look().catch(() => {});
  const onOpen = useEffectEvent(() => lookQuietly());
  useRefreshInView({ refetch: lookQuietly });
  useEffect(() => {
    onOpen();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onOpen());
    return () => subscription?.remove();
  }, [isOnline]);

  return { ...kept, isStillLatest: async () => compareWith(await fetchClaimByKey(draftKey)) };
}
