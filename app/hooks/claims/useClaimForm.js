import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { findClaimProblems } from '../../../core/claims/rules/checks';
import { fieldAt, namePlaces, toClaimBody } from '../../utils/claimsForm';
import { showToast } from '../../utils/toast';
import useAction from '../useAction';
import useOnline from '../useOnline';
import useClaimEditor from './useClaimEditor';
import useClaimSending, { agreesDespiteDuplicates, agreesToLimit, OVERTAKEN } from './useClaimSending';
import useDraftCopies from './useDraftCopies';
import useDraftTemplate from './useDraftTemplate';

const OFFLINE = 'Submitting needs a connection. Your draft is saved on this device.';

/** What can be done with a draft: keep it, submit it or delete it. */
export default function useClaimForm(draft) {
  const { start } = draft;
  const navigation = useNavigation();
  const isOnline = useOnline();
  const versions = useDraftTemplate(start.template);
  const { template } = versions;
  const [hasTried, setTried] = useState(false);

  const latestSend = useRef();
  const editor = useClaimEditor({
    template,
    initialValues: start.values,
    initialOpenKey: start.openKey,
    onSubmit: (values) => latestSend.current(values),
  });
  const { form } = editor;
  const kept = useDraftCopies(draft, { template, values: form.values, openKey: editor.openKey });
  const sending = useClaimSending(draft.draftKey, kept);

  useLayoutEffect(() => {
    latestSend.current = async (values) => {
      if (!isOnline) {
        await kept.saveNow();
        throw new Error(OFFLINE);
      }
      const claim = await sending.store({ values, template });
      if (!(await agreesDespiteDuplicates(claim)) || !(await agreesToLimit(claim))) return;
      const { id } = await sending.submit(claim);
      await kept.end();
      showToast({ title: 'Claim submitted' });
      navigation.replace('ClaimDetail', { id });
    };
  });

  const leave = () => navigation.isFocused() && navigation.navigate('Claims');

  async function saveDraft() {
    const problems = findClaimProblems(toClaimBody(form.values, template), template, {
      currency: editor.currency,
      isDraft: true,
    });
    const unreadable = Object.keys(problems ?? {}).map((path) => fieldAt(path, form.values));
    const deviceOnly = (message) => showToast({ tone: 'info', title: 'Draft saved on this device', message });
    await kept.saveNow();
    if (unreadable.length > 0) {
      editor.reveal(unreadable);
      deviceOnly(`Correct ${namePlaces(unreadable, form.values, template)} to store it on the server too.`);
      return;
    }
    if (isOnline) {
      await sending.store({ values: form.values, template }).then(
        () => showToast({ title: 'Draft saved' }),
        (error) => {
          if (error === OVERTAKEN) throw error;
          deviceOnly(`It may not be on the server yet. ${error.message}`);
        },
      );
    } else deviceOnly('Save it again when you are online to store it on the server too.');
    leave();
  }

  async function deleteDraft() {
    await sending.remove();
    await kept.end();
    showToast({ title: 'Draft deleted' });
    leave();
  }

  const unlessOvertaken = (error) => {
    if (error !== OVERTAKEN) throw error;
  };
  const saving = useAction({
    send: () => saveDraft().catch(unlessOvertaken),
    failure: 'The draft was not saved',
  });
  const deleting = useAction({
    question: {
      title: 'Delete this draft?',
      message: 'Its items and receipts will be deleted.',
      confirmLabel: 'Delete',
      tone: 'danger',
    },
    send: () => deleteDraft().catch(unlessOvertaken),
    failure: 'The draft was not deleted',
  });

  const places = hasTried && namePlaces(Object.keys(form.problems), form.values, template);

  return {
    editor,
    versions,
    kept,
    isSaving: saving.isRunning,
    error: places ? `Check ${places}.` : form.error,
    submit() {
      setTried(true);
      editor.reveal(Object.keys(form.problems));
      return form.submit();
    },
    saveDraft: saving.run,
    deleteDraft: deleting.run,
  };
}
