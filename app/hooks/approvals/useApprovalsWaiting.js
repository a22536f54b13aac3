import { useApprovalCountsQuery } from '../../services/api/approvals';
import useSession from '../useSession';

/** The count on the badges. */
export default function useApprovalsWaiting() {
  const { data = {} } = useApprovalCountsQuery(undefined, { skip: !useSession().isApprover });
  return Object.values(data).reduce((sum, count) => sum + count, 0);
}
