import { useSelector } from 'react-redux';
import { selectSession } from '../redux/session';

/** Who is signed in. `employee` and `company` are null only on the screens before sign-in. */
export default function useSession() {
  const session = useSelector(selectSession);
  const documentsOnly = Boolean(session.employee?.documentsOnly);
  const role = documentsOnly ? null : session.employee?.role;
  return {
    ...session,
    documentsOnly,
    isAdmin: role === 'admin',
    isApprover: role === 'admin' || role === 'approver',
  };
}
