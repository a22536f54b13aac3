import { byText } from '../../../core/common/lists';
import { api, NOT_KEPT, pagedList, sending, wholeList } from './api';

const CHANGES_LEAVE = ['Leave', 'Home', 'Approvals'];
const DRY_RUN = { dryRun: true };
const READS_LEAVE = { providesTags: ['Leave'] };

export const {
  useLeaveTypesQuery,
  useLeaveBalancesQuery,
  useBalanceStatementQuery,
  useRequestPlannerQuery,
  useAbsencesInfiniteQuery,
  useAbsenceCountsQuery,
  useLeaveRequestsInfiniteQuery,
  useLeaveRequestQuery,
  useApplyForLeaveMutation,
  useCancelLeaveMutation,
  useRecordLeaveMutation,
  useRecordingPreviewQuery,
  useRecordForManyMutation,
  useLeaveCreditsInfiniteQuery,
  useLeaveCreditQuery,
  useAskForCreditMutation,
  useCancelCreditMutation,
  useShortenLeaveMutation,
  useRevokeLeaveMutation,
  useAddLeaveTypeMutation,
  useChangeLeaveTypeMutation,
  usePreviewLeaveTypeMutation,
  useOpeningsInfiniteQuery,
  useGiveOpeningsMutation,
  useEntitlementsInfiniteQuery,
  useSetEntitlementMutation,
  useAdjustBalanceMutation,
  useGrantLeaveMutation,
  useYearEndInfiniteQuery,
  useHolidaysQuery,
  useHolidayPlacesQuery,
  useHolidaySuggestionsQuery,
  useAddHolidaysMutation,
  useRemoveHolidayMutation,
  useRecountQuery,
  useRunRecountMutation,
} = api.injectEndpoints({
  endpoints(build) {
    const read = (url, options = READS_LEAVE) =>
      build.query({ query: (params) => ({ url, params }), ...options });
    const readAll = (url, arrange) => wholeList(build, url, { arrange, ...READS_LEAVE });
    const write = (method, path) =>
      build.mutation({
        query: sending(method, path),
        invalidatesTags: CHANGES_LEAVE,
      });

    const readWithTrail = (url) =>
      build.query({
        query: (id) => ({ url: `${url}/${encodeURIComponent(id)}` }),
        providesTags: ['Leave', 'Approvals'],
      });

    return {
      leaveTypes: readAll('/leave/types', (types) => types.reverse()),
      leaveBalances: read('/leave/balances'),
      balanceStatement: read('/leave/statement'),
      requestPlanner: read('/leave/planner'),
      absences: pagedList(build, '/leave/away', READS_LEAVE),
      absenceCounts: read('/leave/away/counts'),
      leaveRequests: pagedList(build, '/leave/requests', READS_LEAVE),
      leaveRequest: readWithTrail('/leave/requests'),
      applyForLeave: write('POST', '/leave/requests'),
      cancelLeave: write('POST', '/leave/requests/:id/cancel'),
      recordLeave: write('POST', '/leave/records'),
      recordingPreview: build.query({ query: sending('POST', '/leave/records/batch', DRY_RUN), ...NOT_KEPT }),
      recordForMany: write('POST', '/leave/records/batch'),
      leaveCredits: pagedList(build, '/leave/credits', READS_LEAVE),
      leaveCredit: readWithTrail('/leave/credits'),
      askForCredit: write('POST', '/leave/credits'),
      cancelCredit: write('POST', '/leave/credits/:id/cancel'),
      shortenLeave: write('POST', '/leave/requests/:id/shorten'),
      revokeLeave: write('POST', '/leave/requests/:id/revoke'),
      addLeaveType: write('POST', '/leave/types'),
      changeLeaveType: write('PATCH', '/leave/types/:id'),
      previewLeaveType: build.mutation({ query: sending('PATCH', '/leave/types/:id', DRY_RUN) }),
      openings: pagedList(build, '/leave/openings', { ...READS_LEAVE, ...NOT_KEPT }),
      giveOpenings: write('POST', '/leave/openings'),
      entitlements: pagedList(build, '/leave/entitlements', { ...READS_LEAVE, ...NOT_KEPT }),
      setEntitlement: write('PUT', '/leave/entitlements'),
      adjustBalance: write('POST', '/leave/adjustments'),
      grantLeave: write('POST', '/leave/grants'),
      yearEnd: pagedList(build, '/leave/year-end', { ...READS_LEAVE, ...NOT_KEPT }),
      holidays: readAll('/holidays', (days) => days.sort(byText('date'))),
      holidayPlaces: read('/holidays/places', NOT_KEPT),
      holidaySuggestions: read('/holidays/suggestions', NOT_KEPT),
      addHolidays: write('POST', '/holidays/batch'),
      removeHoliday: write('DELETE', '/holidays/:id'),
      recount: read('/leave/recount', { providesTags: ['Leave', 'Session', 'Employees'], ...NOT_KEPT }),
      runRecount: write('POST', '/leave/recount'),
    };
  },
});
