import { useNavigation } from '@react-navigation/native';
import { isDate } from '../../../core/common/dates';
import { defaultEndDate } from '../../../core/people/rules';
import { employeeChangesSchema } from '../../../core/people/schemas';
import { useLeaverReviewQuery, useUpdateEmployeeMutation } from '../../services/api/people';
import { confirm } from '../../utils/confirm';
import { plural } from '../../utils/format';
import { showToast } from '../../utils/toast';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';

export default function useLeaverReview(employee) {
  const { id, fullName } = employee;
  const navigation = useNavigation();
  const { today } = useCompanyTime();
  const [update] = useUpdateEmployeeMutation();

  const form = useForm({
    initialValues: { endDate: defaultEndDate(employee, today), documentsOnly: true },
    schema: employeeChangesSchema,
    toBody: (values) => ({ ...values, active: false }),
    async onSubmit(body) {
      await update({ id, ...body }).unwrap();
      showToast({ title: `${fullName} is now a leaver` });
      navigation.goBack();
    },
  });

  const { endDate, documentsOnly } = form.values;
  const review = useLeaverReviewQuery({ id, endDate }, { skip: !isDate(endDate) });

  async function end() {
    const { length } = review.currentData.futureLeave;
    const access = documentsOnly
      ? 'From now on they can open only their pay documents.'
      : 'They are signed out now.';
    const agreed = await confirm({
      title: `Deactivate ${fullName}?`,
      message:
        length > 0 ? `${access} ${plural(length, 'leave request')} will be cancelled or shortened.` : access,
      confirmLabel: 'Deactivate',
      tone: 'danger',
    });
    if (agreed) await form.submit();
  }

  return {
    form,
    review,
    isReviewed: isDate(endDate) && Boolean(review.currentData),
    endsLater: endDate > today,
    end,
  };
}
