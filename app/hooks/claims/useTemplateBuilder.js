import { useNavigation } from '@react-navigation/native';
import { findTemplatePriceProblems, templateChangeSchema } from '../../../core/claims/schemas';
import { useSaveClaimTemplateMutation } from '../../services/api/claims';
import { toBuilderValues, toTemplateBody } from '../../utils/claimsTemplates';
import { builderInputAt } from '../../utils/customFields';
import { showToast } from '../../utils/toast';
import useFieldBuilder from '../useFieldBuilder';
import useForm from '../useForm';
import useSession from '../useSession';
import useUnsavedPrompt from '../useUnsavedPrompt';

const CHANGED =
  'Someone changed this template while you were editing it. Check it with their changes, and save again.';

/** The builder's form, from a stored template (which has an `id`), a copy, a starter or nothing. */
export default function useTemplateBuilder(source) {
  const navigation = useNavigation();
  const { currency } = useSession().company;
  const [save] = useSaveClaimTemplateMutation();

  const form = useForm({
    initialValues: toBuilderValues(source),
    isEdit: Boolean(source.id),
    schema: templateChangeSchema,
    toBody: (values) => ({ ...toTemplateBody(values), version: source.version }),
    validate: (values) =>
      Object.fromEntries(
        Object.entries(findTemplatePriceProblems(toTemplateBody(values), currency) ?? {}).map(
          ([path, message]) => [builderInputAt(path), message],
        ),
      ),
    fieldOf: builderInputAt,
    async onSubmit(body, { idempotencyKey }) {
      const { data, error } = await save({ id: source.id, body, idempotencyKey });
      if (error) throw error.code === 'template_changed' ? new Error(CHANGED) : error;
      showToast({ title: source.id ? `Saved as version ${data.version}` : 'Template saved' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  return { ...useFieldBuilder(form), currency, earlierRates: (source.id && source.rates) || [] };
}
