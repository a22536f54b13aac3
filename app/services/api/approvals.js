import { api, NOT_KEPT, pagedList, sending } from './api';

// A decision can finish an item of any kind.
const TOUCHED_BY_DECISION = [
  'Approvals',
  'Home',
  'Leave',
  'Claims',
  'Attendance',
  'Profile',
  'Employees',
  'Session',
];

const toFlow = ({ module, ...body }, params) => ({
  url: `/approval-flows/${module}`,
  method: 'PUT',
  body,
  params,
});

export const {
  useApprovalQueueInfiniteQuery,
  useApprovalCountsQuery,
  useOpenApprovalsInfiniteQuery,
  useApprovalStepQuery,
  useDecideStepMutation,
  useDecideStepsMutation,
  useReassignStepMutation,
  useDeputyQuery,
  useNameDeputyMutation,
  useRemoveDeputyMutation,
  useApprovalFlowsQuery,
  useFlowSectionsQuery,
  useRoutePreviewQuery,
  useSaveFlowMutation,
  useRemoveSectionFlowMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Flows', 'Deputy'] }).injectEndpoints({
  endpoints: (build) => ({
    approvalQueue: pagedList(build, '/approvals', { providesTags: ['Approvals'] }),
    approvalCounts: build.query({ query: () => '/approval-counts', providesTags: ['Approvals'] }),
    openApprovals: pagedList(build, '/open-approvals', { providesTags: ['Approvals'] }),
    approvalStep: build.query({ query: (id) => `/approvals/${id}`, providesTags: ['Approvals'] }),
    decideStep: build.mutation({
      query: sending('POST', '/approvals/:id/decision'),
      invalidatesTags: TOUCHED_BY_DECISION,
    }),
    decideSteps: build.mutation({
      query: sending('POST', '/approval-decisions'),
      invalidatesTags: TOUCHED_BY_DECISION,
    }),
    reassignStep: build.mutation({
      query: sending('POST', '/approvals/:id/reassign'),
      invalidatesTags: TOUCHED_BY_DECISION,
    }),

    deputy: build.query({ query: () => '/deputy', providesTags: ['Deputy'] }),
    nameDeputy: build.mutation({
      query: sending('PUT', '/deputy'),
      invalidatesTags: ['Deputy', 'Approvals'],
    }),
    removeDeputy: build.mutation({
      query: () => ({ url: '/deputy', method: 'DELETE' }),
      invalidatesTags: ['Deputy', 'Approvals'],
    }),

    approvalFlows: build.query({ query: () => '/approval-flows', providesTags: ['Flows', 'Employees'] }),
    flowSections: build.query({ query: () => '/approval-flows/sections', ...NOT_KEPT }),
    routePreview: build.query({
      query: ({ employeeId, figure, ...flow }) => toFlow(flow, { dryRun: true, employeeId, figure }),
      ...NOT_KEPT,
    }),
    saveFlow: build.mutation({ query: (flow) => toFlow(flow), invalidatesTags: ['Flows', 'Home'] }),
    removeSectionFlow: build.mutation({
      query: ({ module, section }) => ({ url: `/approval-flows/${module}/${section}`, method: 'DELETE' }),
      invalidatesTags: ['Flows'],
    }),
  }),
});
