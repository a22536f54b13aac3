import { activateSchema } from '../../../core/accounts/schemas';
import { useActivateMutation } from '../../services/api/session';
import useEntryForm from './useEntryForm';

export default function useActivate({ companyCode = '', email = '', code = '' } = {}) {
  const [send] = useActivateMutation();
  return useEntryForm({
    send,
    toSignIn: (values) => ({
      companyCode: values.companyCode,
      email: values.email,
      password: values.password,
    }),
    schema: activateSchema,
    initialValues: { companyCode, email, code, password: '' },
  });
}
