import { useNavigation } from '@react-navigation/native';
import { deputySchema } from '../../../core/approvals/schemas';
import { useNameDeputyMutation, useRemoveDeputyMutation } from '../../services/api/approvals';
import { showToast } from '../../utils/toast';
import useAction from '../useAction';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

export default function useDeputyForm(deputy) {
  const navigation = useNavigation();
  const { today } = useCompanyTime();
  const [nameDeputy] = useNameDeputyMutation();
  const [removeDeputy] = useRemoveDeputyMutation();
  const blank = { deputyId: '', startDate: today, endDate: '' };
  const { deputyId, startDate, endDate } = deputy ?? blank;

  const form = useForm({
    initialValues: { deputyId, startDate, endDate },
    isEdit: true,
    schema: deputySchema,
    async onSubmit(body, { original }) {
      const expected = deputy ? original : { deputyId: null };
      const saved = await nameDeputy({ ...body, expected }).unwrap();
      showToast({ title: `${saved.deputy.deputyName} will stand in for you` });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  const removal = useAction({
    send: () => removeDeputy().unwrap(),
    done() {
      form.reset(blank);
      return { title: 'Deputy removed' };
    },
    failure: 'The deputy was not removed',
  });

  return { form, today, removal };
}
