import { useApprovalFlowsQuery, useFlowSectionsQuery } from '../../services/api/approvals';

/** One query whose data is the `flows` that were set and the company's `sections` that can have one. */
export default function useFlows() {
  const flows = useApprovalFlowsQuery();
  const sections = useFlowSectionsQuery();
  const data = flows.data && sections.data && { flows: flows.data.items, sections: sections.data.items };
  return {
    ...(sections.data ? flows : sections),
    data,
    currentData: data,
    refetch: () => Promise.all([flows.refetch(), sections.refetch()]),
  };
}
