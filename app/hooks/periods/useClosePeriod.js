import { useNavigation } from '@react-navigation/native';
import { isDate } from '../../../core/common/dates';
import { suggestPeriod } from '../../../core/periods/rules/dates';
import { periodSchema } from '../../../core/periods/schemas';
import { useClosePeriodMutation, usePeriodOpenItemsQuery } from '../../services/api/periods';
import { confirm } from '../../utils/confirm';
import { formatDateRange, plural } from '../../utils/format';
import { showToast } from '../../utils/toast';
import useDebounced from '../useDebounced';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

const isRange = ({ from, to }) => isDate(from) && isDate(to) && from <= to;

function describeConsequence(openItems = {}) {
  const count = Object.values(openItems).reduce((sum, kind) => sum + kind.count, 0);
  const stillOpen = count > 0 ? `${plural(count, 'item is', 'items are')} still open. ` : '';
  return `${stillOpen}Anything settled after this goes into the next period, as an adjustment.`;
}

/** The dates stay as they were first offered, so that a retry or a second device cannot close the period after. */
export default function useClosePeriod(latest, today) {
  const navigation = useNavigation();
  const [closePeriod] = useClosePeriodMutation();

  const form = useForm({
    initialValues: suggestPeriod(latest, today),
    schema: periodSchema,
    async onSubmit(dates, { idempotencyKey }) {
      const { id } = await closePeriod({ ...dates, idempotencyKey }).unwrap();
      showToast({ tone: 'success', title: 'Period closed' });
      navigation.replace('Period', { id });
    },
  });
  useUnsavedPrompt(form);

  const [from, to] = [useDebounced(form.values.from), useDebounced(form.values.to)];
  const hasDates = isRange({ from, to });
  const openItems = usePeriodOpenItemsQuery({ from, to }, { skip: !hasDates });

  const ask = () =>
    confirm({
      title: `Close ${formatDateRange(form.values.from, form.values.to)}?`,
      message: describeConsequence(openItems.currentData),
      confirmLabel: 'Yes, close it',
      cancelLabel: 'Not yet',
    });

  async function close() {
    if (!isRange(form.values) || (await ask())) await form.submit();
  }

  return { form, hasDates, openItems, close };
}
