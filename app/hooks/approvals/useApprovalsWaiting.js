import { useHomeQuery } from '../../services/api/home';
import useRefreshInView from '../useRefreshInView';
import useSession from '../useSession';

/** The count on the badges. It is Home's, so the two agree and cost one request. */
export default function useApprovalsWaiting() {
  const home = useHomeQuery(undefined, { skip: !useSession().isApprover });
  useRefreshInView(home);
  return home.data?.approvalsWaiting ?? 0;
}
