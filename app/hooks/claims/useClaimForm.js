import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { findClaimProblems } from '../../../core/claims/rules/checks';
import { useDeleteClaimDraftMutation } from '../../services/api/claims';
import { fieldAt, namePlaces, toClaimBody } from '../../utils/claimsForm';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import useOnline from '../useOnline';
import useClaimEditor from './useClaimEditor';
import useClaimSending, { agreesDespiteDuplicates } from './useClaimSending';
import useDraftTemplate from './useDraftTemplate';
import useKeptDraft from './useKeptDraft';

const OFFLINE = 'Submitting needs a connection. Your draft is saved on this device.';
const CHANGED_SINCE =
  'This claim was already submitted, without your latest changes. To change it, withdraw it from your claims and copy it.';

/** What can be done with a draft: keep it, submit it or delete it. */
export default function useClaimForm({ draftKey, start, stored }) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const versions = useDraftTemplate(start.template);
  const { template } = versions;
  const sending = useClaimSending(draftKey);
  const [deleteOnServer] = useDeleteClaimDraftMutation();
  const [isSaving, setSaving] = useState(false);
  const [hasTried, setTried] = useState(false);

  const latestSend = useRef();
  const editor = useClaimEditor({
    template,
    initialValues: start.values,
    initialOpenKey: start.openKey,
    onSubmit: (values) => latestSend.current(values),
  });
  const { form } = editor;
  const kept = useKeptDraft(stored, start, { template, values: form.values, openKey: editor.openKey });

  async function store(values) {
    const claim = await sending.store({ values, template });
    await kept.noteSent(claim, { values, template });
    return claim;
  }

  async function storeAndSubmit(values) {
    try {
      const claim = await store(values);
      return (await agreesDespiteDuplicates(claim)) && (await sending.submit(claim.id)).id;
    } catch (error) {
      // An earlier try got through, though its answer never came.
      if (error.code !== 'already_submitted') throw error;
      if (!kept.isOnServer()) throw new Error(CHANGED_SINCE);
      return error.claimId;
    }
  }

  useLayoutEffect(() => {
    latestSend.current = async (values) => {
      if (!isOnline) {
        await kept.saveNow();
        throw new Error(OFFLINE);
      }
      const id = await storeAndSubmit(values);
      if (!id) return;
      await kept.end();
      showToast({ title: 'Claim submitted' });
      if (navigation.isFocused()) navigation.replace('ClaimDetail', { id });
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
      await store(form.values).then(
        () => showToast({ title: 'Draft saved' }),
        (error) => deviceOnly(`It is not on the server yet. ${error.message}`),
      );
    } else deviceOnly('Save it again when you are online to store it on the server too.');
    leave();
  }

  async function deleteDraft() {
    const question = {
      title: 'Delete this draft?',
      message: 'Its items and receipts will be deleted.',
      confirmLabel: 'Delete',
      tone: 'danger',
    };
    if (!(await confirm(question))) return;
    const { error } = kept.claimId() ? await deleteOnServer(kept.claimId()) : {};
    // Gone or submitted: either way the server has no draft left.
    if (error && ![404, 409].includes(error.status)) throw error;
    await kept.end();
    showToast({ title: 'Draft deleted' });
    leave();
  }

  const reporting = (title) => (error) => showToast({ tone: 'danger', title, message: error.message });
  const places = hasTried && namePlaces(Object.keys(form.problems), form.values, template);

  return {
    editor,
    versions,
    kept,
    isSaving,
    error: places ? `Check ${places}.` : form.error,
    submit() {
      setTried(true);
      editor.reveal(Object.keys(form.problems));
      return form.submit();
    },
    async saveDraft() {
      setSaving(true);
      await saveDraft().catch(reporting('The draft was not saved'));
      setSaving(false);
    },
    deleteDraft: () => deleteDraft().catch(reporting('The draft was not deleted')),
  };
}
