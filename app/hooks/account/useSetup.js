import { setupSchema } from '../../../core/accounts/schemas';
import { useSetUpCompanyMutation } from '../../services/api/session';
import useEntryForm from './useEntryForm';

export default function useSetup(setupToken) {
  const [send] = useSetUpCompanyMutation();
  return useEntryForm({
    send,
    toSignIn: ({ code, adminEmail, password }) => ({ companyCode: code, email: adminEmail, password }),
    schema: setupSchema,
    initialValues: {
      name: '',
      code: '',
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      currency: '',
      adminName: '',
      adminEmail: '',
      password: '',
    },
    validate: ({ currency }) => ({ currency: !currency && 'Choose a currency.' }),
    toBody: (values) => ({ ...values, setupToken }),
  });
}
