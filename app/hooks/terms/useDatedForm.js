import { changesFrom } from '../../utils/formChanges';
import { datingOf, NO_DATING } from '../../utils/terms';
import useForm from '../useForm';
import useRecountCheck from './useRecountCheck';

/**
 * A `useForm` where editing any of the body's `datedFields` needs a date: `asksSince` then says to show
 * `DatingFields`, and `changes` gain the date. With `recountsAt`, the address of the PATCH, it first shows what
 * the change would recount.
 */
export default function useDatedForm({
  initialValues,
  datedFields,
  recountsAt,
  toBody,
  validate,
  onSubmit,
  ...options
}) {
  const checkRecounts = useRecountCheck();
  const bodyOf = ({ since, effectiveFrom, ...values }) => toBody(values);
  const isDated = (changes) => Boolean(options.isEdit) && datedFields.some((field) => field in changes);
  const asksSince = (values) => isDated(changesFrom(bodyOf(values), bodyOf(initialValues)));

  const form = useForm({
    ...options,
    initialValues: { ...initialValues, ...NO_DATING },
    toBody: bodyOf,
    validate: (values) => ({
      ...validate?.(values),
      effectiveFrom: asksSince(values) && datingOf(values).effectiveFrom === '' && 'Choose the date.',
    }),
    async onSubmit(body, extras) {
      if (!isDated(extras.changes)) return onSubmit(body, extras);
      const dated = { ...extras.changes, ...datingOf(extras.values) };
      const changes = recountsAt ? await checkRecounts('PATCH', recountsAt, dated) : dated;
      return onSubmit(body, { ...extras, changes });
    },
  });
  return { ...form, asksSince: asksSince(form.values) };
}
