import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { requestSchema } from '../../../core/leave/schemas';
import { useApplyForLeaveMutation } from '../../services/api/leave';
import { discardAttachment } from '../../services/files';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import useAutosave from '../useAutosave';
import useHeader from '../useHeader';
import useOnline from '../useOnline';
import useRequestForm, { blankRequest } from './useRequestForm';

export const LEAVE_DRAFT = 'leave';

const OFFLINE = 'You are offline, so this cannot be submitted yet. Your draft is saved on this device.';

/** One's own leave form. Every change is kept in `stored`, which is what `useDraft` gives. */
export default function useApplication(planner, stored) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const [apply] = useApplyForLeaveMutation();
  const [blank] = useState(() => blankRequest(planner));
  const isSent = useRef(false);
  const { draft, save, discard } = stored;

  const plan = useRequestForm({
    planner,
    initialValues: { ...blank, ...draft },
    schema: requestSchema,
    validate: ({ attachment }, type) => ({
      attachment: type?.requiresAttachment && !attachment && `${type.name} needs a photo or a PDF attached.`,
    }),
    blockedBy: !isOnline && OFFLINE,
    send: (body) => apply(body).unwrap(),
    async onSent({ id }) {
      isSent.current = true;
      // The request stands, even if its draft cannot be removed.
      await discard().catch(() => {});
      showToast({ tone: 'success', title: 'Leave request sent' });
      navigation.replace('LeaveDetail', { id });
    },
  });

  const { values, reset } = plan.form;
  const hasContent = Boolean(values.startDate || values.endDate || values.reason || values.attachment);

  const keep = () => (hasContent ? save(values) : discard());
  const autosave = useAutosave(values, keep, () => !isSent.current);

  async function startOver() {
    const question = {
      title: 'Discard this draft?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      tone: 'danger',
    };
    if (!(await confirm(question))) return;
    await discardAttachment(values.attachment);
    reset(blank);
  }

  useHeader({
    actions: hasContent ? [{ icon: 'trash-outline', label: 'Discard draft', onPress: startOver }] : [],
  });

  return { plan, draftError: autosave.failure, saveDraft: () => save(values) };
}
