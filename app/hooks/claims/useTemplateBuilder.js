import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { findTemplatePriceProblems, templateChangeSchema } from '../../../core/claims/schemas';
import { useSaveClaimTemplateMutation } from '../../services/api/claims';
import { toBuilderValues, toTemplateBody } from '../../utils/claimsTemplates';
import { builderInputAt } from '../../utils/customFields';
import { showToast } from '../../utils/toast';
import useFieldBuilder from '../useFieldBuilder';
import useForm from '../useForm';
import useSession from '../useSession';
import useUnsavedPrompt from '../useUnsavedPrompt';

/** The builder's form, from a stored template (which has an `id`), a copy, a starter or nothing. */
export default function useTemplateBuilder(source) {
  const navigation = useNavigation();
  const { currency } = useSession().company;
  const [save] = useSaveClaimTemplateMutation();
  const [initialValues] = useState(() => toBuilderValues(source));

  const form = useForm({
    initialValues,
    schema: templateChangeSchema,
    toBody: (values) => ({ ...toTemplateBody(values), version: source.version }),
    validate: (values) => findTemplatePriceProblems(toTemplateBody(values), currency),
    fieldOf: builderInputAt,
    async onSubmit(body, { idempotencyKey }) {
      const { version } = await save({ id: source.id, body, idempotencyKey }).unwrap();
      showToast({ title: source.id ? `Saved as version ${version}` : 'Template saved' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  return { ...useFieldBuilder(form), currency };
}
