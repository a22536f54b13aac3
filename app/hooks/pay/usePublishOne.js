import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { documentSchema } from '../../../core/pay/schemas';
import { useCheckPayDocumentQuery, usePublishPayDocumentMutation } from '../../services/api/pay';
import { usePersonQuery } from '../../services/api/people';
import { FILE_TYPES } from '../../services/files';
import { confirm } from '../../utils/confirm';
import { documentTitle, personLabel, whatIsMissing, whatToBody, whatToPublish } from '../../utils/pay';
import { showToast } from '../../utils/toast';
import useCompanyTime from '../useCompanyTime';
import useDebounced from '../useDebounced';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';
import usePayUploads from './usePayUploads';

const UNDECIDED = { mode: '', replacesId: '', isRead: false, corrected: false };

const toBody = (values) => ({
  ...whatToBody(values),
  employeeId: values.employeeId,
  fileId: values.files[0]?.fileId,
  mode: values.mode || undefined,
  replacesId: (values.mode === 'replace' && values.replacesId) || undefined,
  despiteOtherNumber: values.isRead,
});

function undecided(values, { proof, existing = [] } = {}) {
  const { files, mode, replacesId, isRead } = values;
  return {
    ...whatIsMissing(values),
    files: files.length === 0 && 'Choose the PDF to publish.',
    isRead: proof === null && !isRead && 'Confirm this, or choose another person or PDF.',
    mode: existing.length > 0 && !mode && 'Choose whether to replace or to add.',
    replacesId: existing.length > 1 && mode === 'replace' && !replacesId && 'Choose the one to replace.',
  };
}

export default function usePublishOne(params) {
  const navigation = useNavigation();
  const { today } = useCompanyTime();
  const [publish] = usePublishPayDocumentMutation();
  const [subject, setSubject] = useState(skipToken);
  const checking = useCheckPayDocumentQuery(subject);
  const { data: given } = usePersonQuery(params?.employeeId ?? skipToken);
  const check = checking.currentData;

  const form = useForm({
    initialValues: {
      ...whatToPublish(today, params),
      ...UNDECIDED,
      employeeId: params?.employeeId ?? '',
      files: [],
    },
    schema: documentSchema,
    toBody,
    fieldOf: (path) => (path === 'fileId' ? 'files' : path),
    validate: (values) => undecided(values, check),
    async onSubmit(body, { idempotencyKey }) {
      if (!check) {
        await checking.refetch().unwrap();
        throw new Error('Look at what the check found, then publish.');
      }
      const { employee } = check;
      const isSure = await confirm({
        title: `Publish to ${personLabel(employee)}?`,
        message: `${documentTitle(body)} will open only for them. You can withdraw it, but not look at it again.`,
        confirmLabel: 'Publish now',
      });
      // A refusal with nothing to say: the form stays as it is, still unsaved.
      if (!isSure) throw new Error('');
      // The one document that is shown is the one replaced, whatever its title.
      const [only, ...more] = check.existing;
      const replacesId = body.mode === 'replace' && more.length === 0 ? only?.id : body.replacesId;
      const { error } = await publish({ ...body, replacesId, idempotencyKey });
      // The period has changed meanwhile, so the choices on offer must too.
      if (error?.fields?.mode || error?.fields?.replacesId) await checking.refetch();
      if (error) throw error;
      showToast({ tone: 'success', title: `Published to ${employee.fullName}` });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  const { employeeId, kind, period, formName, fileId } = toBody(form.values);
  const settledFormName = useDebounced(formName);
  const chosen =
    employeeId && fileId ? { employeeId, fileId, kind, period, formName: settledFormName } : skipToken;
  if (!shallowEqual(chosen, subject)) setSubject(chosen);

  // What was decided about one person, file or period says nothing of the next.
  const forgetDecisions = useEffectEvent(() => form.setValues(UNDECIDED));
  useEffect(() => {
    forgetDecisions();
  }, [subject]);

  return {
    form,
    known: [given],
    fileId,
    check: subject === skipToken ? undefined : check,
    checkError: subject === skipToken ? undefined : checking.error,
    isChecking: checking.isFetching && !check,
    uploads: usePayUploads(form, { types: FILE_TYPES.pdf }),
  };
}
