import { api, NOT_KEPT, pagedList, sending } from './api';

// A change that is back-dated for a whole company makes a close count every period since again.
const CLOSING_TIMEOUT_MS = 5 * 60_000;

const OF_PERIODS = { providesTags: ['Periods'], ...NOT_KEPT };

export const {
  usePeriodsInfiniteQuery,
  usePeriodQuery,
  usePeriodRowsInfiniteQuery,
  usePeriodOpenItemsQuery,
  useClosePeriodMutation,
  useReopenPeriodMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Periods'] }).injectEndpoints({
  endpoints: (build) => ({
    periods: pagedList(build, '/periods', OF_PERIODS),
    period: build.query({ query: (id) => `/periods/${id}/summary`, ...OF_PERIODS }),
    periodRows: pagedList(build, ({ id, ...params }) => ({ url: `/periods/${id}/rows`, params }), NOT_KEPT),
    periodOpenItems: build.query({
      query: (params) => ({ url: '/periods/open-items', params }),
      providesTags: ['Approvals'],
      ...NOT_KEPT,
    }),
    closePeriod: build.mutation({
      query: (body) => ({ ...sending('POST', '/periods')(body), timeout: CLOSING_TIMEOUT_MS }),
      transformResponse: ({ id }) => ({ id }),
      invalidatesTags: ['Periods', 'Attendance'],
    }),
    reopenPeriod: build.mutation({
      query: sending('POST', '/periods/:id/reopen'),
      invalidatesTags: ['Periods', 'Attendance'],
    }),
  }),
});
