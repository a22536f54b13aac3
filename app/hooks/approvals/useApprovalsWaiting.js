import { useHomeQuery } from '../../services/api/home';
import useSession from '../useSession';

/** The count on the badges. It is Home's, so the two agree and cost one request. */
export default function useApprovalsWaiting() {
  return useHomeQuery(undefined, { skip: !useSession().isApprover }).data?.approvalsWaiting ?? 0;
}
