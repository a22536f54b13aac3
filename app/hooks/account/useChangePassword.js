import { useNavigation } from '@react-navigation/native';
import { changePasswordSchema } from '../../../core/accounts/schemas';
import { useChangePasswordMutation } from '../../services/api/session';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';

export default function useChangePassword() {
  const navigation = useNavigation();
  const [changePassword] = useChangePasswordMutation();
  return useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: changePasswordSchema,
    async onSubmit(body, { unanswered }) {
      const { error } = await changePassword(body);
      // A try that got no answer may have made its new password the current one.
      if (unanswered && error?.fields?.currentPassword) {
        await changePassword({ ...body, currentPassword: unanswered.newPassword }).unwrap();
      } else if (error) throw error;
      showToast({ title: 'Password changed', message: 'Your other devices have been signed out.' });
      navigation.goBack();
    },
  });
}
