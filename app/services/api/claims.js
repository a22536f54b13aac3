import { api, NOT_KEPT, pagedList } from './api';

const CHANGES_CLAIMS = ['Claims', 'Home', 'Approvals'];
const CHANGES_PAYMENT = ['Claims', 'ClaimExports'];

const post = (url) => ({ url, method: 'POST' });

export const {
  useClaimsInfiniteQuery,
  useClaimQuery,
  useClaimAllowancesQuery,
  useWithdrawClaimMutation,
  useCopyClaimMutation,
  useClaimTemplatesInfiniteQuery,
  useClaimTemplateQuery,
  useClaimTemplateVersionsInfiniteQuery,
  useSaveClaimTemplateMutation,
  useApprovedClaimsInfiniteQuery,
  useApprovedClaimsSummaryQuery,
  useClaimExportsInfiniteQuery,
  useClaimExportQuery,
  useLazyClaimReceiptsLinkQuery,
  useExportClaimsMutation,
  useVoidClaimExportMutation,
  useMarkClaimsPaidMutation,
  useUnmarkClaimsPaidMutation,
} = api.enhanceEndpoints({ addTagTypes: ['ClaimTemplates', 'ClaimExports'] }).injectEndpoints({
  endpoints: (build) => ({
    claims: pagedList(build, '/claims', { providesTags: ['Claims'] }),
    claim: build.query({ query: (id) => `/claims/${id}`, providesTags: ['Claims'] }),
    claimAllowances: build.query({
      query: () => '/claims/allowances',
      providesTags: ['Claims', 'ClaimTemplates'],
    }),
    withdrawClaim: build.mutation({
      query: (id) => post(`/claims/${id}/withdraw`),
      invalidatesTags: CHANGES_CLAIMS,
    }),
    copyClaim: build.mutation({ query: (id) => post(`/claims/${id}/copy`), invalidatesTags: ['Claims'] }),

    claimTemplates: pagedList(build, '/claims/templates', { providesTags: ['ClaimTemplates'] }),
    claimTemplate: build.query({
      query: (id) => `/claims/templates/${id}`,
      providesTags: ['ClaimTemplates'],
    }),
    claimTemplateVersions: pagedList(build, (id) => ({ url: `/claims/templates/${id}/versions` }), {
      providesTags: ['ClaimTemplates'],
    }),
    saveClaimTemplate: build.mutation({
      query: ({ id, body, idempotencyKey }) =>
        id
          ? { url: `/claims/templates/${id}`, method: 'PUT', body, idempotencyKey }
          : { ...post('/claims/templates'), body, idempotencyKey },
      invalidatesTags: ['ClaimTemplates', 'Session'],
    }),

    approvedClaims: pagedList(build, '/claims/approved', { providesTags: CHANGES_PAYMENT }),
    approvedClaimsSummary: build.query({
      query: (params) => ({ url: '/claims/approved/summary', params }),
      providesTags: CHANGES_PAYMENT,
    }),
    claimExports: pagedList(build, '/claims/exports', { providesTags: ['ClaimExports'] }),
    claimExport: build.query({ query: (id) => `/claims/exports/${id}`, providesTags: ['ClaimExports'] }),
    claimReceiptsLink: build.query({
      query: (id) => `/claims/exports/${id}/receipts/link`,
      ...NOT_KEPT,
    }),
    exportClaims: build.mutation({
      query: (body) => ({ ...post('/claims/exports'), body }),
      invalidatesTags: ['ClaimExports'],
    }),
    voidClaimExport: build.mutation({
      query: (id) => post(`/claims/exports/${id}/void`),
      invalidatesTags: ['ClaimExports'],
    }),
    markClaimsPaid: build.mutation({
      query: ({ id, body }) => ({ ...post(`/claims/exports/${id}/payment`), body }),
      invalidatesTags: CHANGES_PAYMENT,
    }),
    unmarkClaimsPaid: build.mutation({
      query: (id) => ({ url: `/claims/exports/${id}/payment`, method: 'DELETE' }),
      invalidatesTags: CHANGES_PAYMENT,
    }),
  }),
});

export const useActiveClaimTemplates = () => useClaimTemplatesInfiniteQuery({ active: true });
