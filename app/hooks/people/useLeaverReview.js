import { useNavigation } from '@react-navigation/native';
import { isDate } from '../../../core/common/dates';
import { defaultEndDate } from '../../../core/people/rules';
import { employeeChangesSchema } from '../../../core/people/schemas';
import { useLeaverReviewQuery, useUpdateEmployeeMutation } from '../../services/api/people';
import { confirm } from '../../utils/confirm';
import { formatDate, plural } from '../../utils/format';
import { showToast } from '../../utils/toast';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';

const ACCESS = {
  untilLastDay: {
    label: 'Until the last day',
    description: 'After it, they can open only their pay documents',
    fields: {},
  },
  documentsOnly: {
    label: 'Only pay documents, from now',
    description: 'For their last pay slip and tax statement',
    fields: { active: false, documentsOnly: true },
    warning: 'From now on they can open only their pay documents.',
  },
  none: {
    label: 'None, from now',
    description: 'They are signed out, and cannot sign in',
    fields: { active: false, documentsOnly: false },
    warning: 'They are signed out now.',
  },
};

export const ACCESS_OPTIONS = Object.entries(ACCESS).map(([value, { label, description }]) => ({
  value,
  label,
  description,
}));

function questionFor(fullName, access, { endDate, hasPassed, futureLeave: { length } }) {
  const warning = ACCESS[access].warning ?? (hasPassed ? ACCESS.documentsOnly.warning : null);
  const leave = length > 0 ? ` ${plural(length, 'leave request')} will be cancelled or shortened` : '';
  if (warning) {
    const message = `${warning}${leave && `${leave}.`}`;
    return { title: `Deactivate ${fullName}?`, message, confirmLabel: 'Deactivate', tone: 'danger' };
  }
  return {
    title: `${fullName} leaves on ${formatDate(endDate)}?`,
    message: `Their access ends by itself after that day.${leave && `${leave} then.`}`,
    confirmLabel: 'Set last day',
  };
}

export default function useLeaverReview(employee) {
  const { id, fullName } = employee;
  const navigation = useNavigation();
  const { today } = useCompanyTime();
  const [update] = useUpdateEmployeeMutation();

  const form = useForm({
    initialValues: { endDate: defaultEndDate(employee, today), access: 'untilLastDay' },
    schema: employeeChangesSchema,
    toBody: ({ endDate, access }) => ({ endDate, ...ACCESS[access].fields }),
    async onSubmit(body) {
      const { active, endDate } = await update({ id, ...body }).unwrap();
      showToast({
        title: active ? `${fullName} leaves on ${formatDate(endDate)}` : `${fullName} is now a leaver`,
      });
      navigation.goBack();
    },
  });

  const { endDate, access } = form.values;
  const review = useLeaverReviewQuery({ id, endDate }, { skip: !isDate(endDate) });
  const dateProblem = review.isFetching ? undefined : review.error?.fields?.endDate;

  async function end() {
    if (await confirm(questionFor(fullName, access, review.currentData))) await form.submit();
  }

  return {
    form,
    review,
    dateProblem,
    isReviewed: isDate(endDate) && Boolean(review.currentData) && !dateProblem,
    end,
  };
}
