import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { findTemplatePriceProblems, templateChangeSchema } from '../../../core/claims/schemas';
import { LIMITS } from '../../../core/common/limits';
import { useSaveClaimTemplateMutation } from '../../services/api/claims';
import { toBuilderField, toBuilderValues, toTemplateBody } from '../../utils/claimsTemplates';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useSession from '../useSession';
import useUnsavedPrompt from '../useUnsavedPrompt';

/** The builder's form, from a stored template (which has an `id`), a copy, a starter or nothing. */
export default function useTemplateBuilder(source) {
  const navigation = useNavigation();
  const { currency } = useSession().company;
  const [save] = useSaveClaimTemplateMutation();
  const [initialValues] = useState(() => toBuilderValues(source));
  const [openKey, setOpenKey] = useState(null);

  const form = useForm({
    initialValues,
    schema: templateChangeSchema,
    toBody: (values) => ({ ...toTemplateBody(values), version: source.version }),
    validate: (values) => findTemplatePriceProblems(toTemplateBody(values), currency),
    fieldOf: (path) => path.replace(/\.options\.\d+$/, '.options'),
    async onSubmit(body, { idempotencyKey }) {
      const { version } = await save({ id: source.id, body, idempotencyKey }).unwrap();
      showToast({ title: source.id ? `Saved as version ${version}` : 'Template saved' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  const { fields } = form.values;
  const firstProblemOf = (index, problemAt) =>
    ['label', 'options', 'help'].map((part) => problemAt(`fields.${index}.${part}`)).find(Boolean);

  return {
    form,
    currency,
    openKey,
    setOpenKey,
    isFull: fields.length >= LIMITS.templateFields,
    problemOfField: (index) => firstProblemOf(index, form.errorOf),
    addField() {
      const field = toBuilderField();
      form.setValues({ fields: [...fields, field] });
      setOpenKey(field.key);
    },
    removeField: (index) => form.setValues({ fields: fields.filter((_, position) => position !== index) }),
    moveField(from, to) {
      const reordered = [...fields];
      reordered.splice(to, 0, ...reordered.splice(from, 1));
      form.setValues({ fields: reordered });
    },
    submit() {
      const faulty = fields.find((_, index) => firstProblemOf(index, (name) => form.problems[name]));
      if (faulty) setOpenKey(faulty.key);
      return form.submit();
    },
  };
}
