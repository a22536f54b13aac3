import { useSelector } from 'react-redux';
import { can } from '../../core/common/permissions';
import { selectSession } from '../redux/session';

/** Who is signed in. `employee` and `company` are null only on the screens before sign-in. */
export default function useSession() {
  const session = useSelector(selectSession);
  const documentsOnly = Boolean(session.employee?.documentsOnly);
  return {
    ...session,
    documentsOnly,
    isAdmin: can(session.employee, 'admin'),
    hasConsole: can(session.employee, 'console'),
    isApprover: can(session.employee, 'approver'),
  };
}
