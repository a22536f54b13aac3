import { signInSchema } from '../../../core/accounts/schemas';
import { useSignInMutation } from '../../services/api/session';
import usePreferences from '../usePreferences';
import useSession from '../useSession';
import useEntryForm from './useEntryForm';

export default function useSignIn() {
  const [{ companyCode }] = usePreferences();
  const [send] = useSignInMutation();
  const form = useEntryForm({
    send,
    schema: signInSchema,
    initialValues: { companyCode, email: '', password: '' },
  });
  return { form, expired: useSession().expired };
}
