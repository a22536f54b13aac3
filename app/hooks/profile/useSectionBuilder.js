import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { newSectionSchema } from '../../../core/profile/schemas';
import { useAddProfileSectionMutation, useChangeProfileSectionMutation } from '../../services/api/profile';
import { builderInputAt } from '../../utils/customFields';
import { toBuilderValues, toSectionBody } from '../../utils/profileSections';
import { showToast } from '../../utils/toast';
import useFieldBuilder from '../useFieldBuilder';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

/** The builder's form, from a stored section (which has an `id`), a starter or nothing. */
export default function useSectionBuilder(source) {
  const navigation = useNavigation();
  const [add] = useAddProfileSectionMutation();
  const [change] = useChangeProfileSectionMutation();
  const [initialValues] = useState(() => toBuilderValues(source));
  const { id, version } = source;

  const form = useForm({
    initialValues,
    schema: newSectionSchema,
    toBody: toSectionBody,
    fieldOf: builderInputAt,
    async onSubmit(body, { idempotencyKey }) {
      await (id ? change({ id, version, ...body }) : add({ ...body, idempotencyKey })).unwrap();
      showToast({ title: 'Section saved' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  return useFieldBuilder(form);
}
