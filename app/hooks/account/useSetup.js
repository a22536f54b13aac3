import { setupSchema } from '../../../core/accounts/schemas';
import { useSetUpCompanyMutation } from '../../services/api/session';
import useEntryForm from './useEntryForm';

export default function useSetup(setupToken) {
  const [send] = useSetUpCompanyMutation();
  return useEntryForm({
    send,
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
    toBody: (values) => ({ ...values, setupToken }),
  });
}
