import { useNavigation } from '@react-navigation/native';
import { deputySchema } from '../../../core/approvals/schemas';
import { useNameDeputyMutation, useRemoveDeputyMutation } from '../../services/api/approvals';
import { showToast } from '../../utils/toast';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

export default function useDeputyForm(deputy) {
  const navigation = useNavigation();
  const { today } = useCompanyTime();
  const [nameDeputy] = useNameDeputyMutation();
  const [removeDeputy, removal] = useRemoveDeputyMutation();
  const blank = { deputyId: '', startDate: today, endDate: '' };
  const { deputyId, startDate, endDate } = deputy ?? blank;

  const form = useForm({
    initialValues: { deputyId, startDate, endDate },
    schema: deputySchema,
    async onSubmit(body) {
      const saved = await nameDeputy(body).unwrap();
      showToast({ title: `${saved.deputy.deputyName} will stand in for you` });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  async function remove() {
    if ((await removeDeputy()).error) return;
    form.reset(blank);
    showToast({ title: 'Deputy removed' });
  }

  return { form, today, remove, removal };
}
