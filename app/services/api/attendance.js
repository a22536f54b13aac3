import { api, NOT_KEPT, pagedList, sending, wholeList } from './api';

// A slower answer may have lain waiting while the app slept, and says nothing of the device's clock.
const LONGEST_MEASURING_MS = 5000;

// A whole company's day is too large to store, and soon out of date.
const TEAM_VIEW = { providesTags: ['Attendance'], keepUnusedDataFor: 60, extraOptions: { memoryOnly: true } };

const attendanceApi = api.enhanceEndpoints({ addTagTypes: ['Sites'] }).injectEndpoints({
  endpoints: (build) => ({
    sites: wholeList(build, '/sites', { providesTags: ['Sites'] }),
    // Never from the cache: a form built on an old copy would save its old values back.
    site: build.query({
      query: (id) => `/sites/${id}`,
      ...NOT_KEPT,
    }),
    saveSite: build.mutation({
      query: ({ id, idempotencyKey, ...body }) =>
        id
          ? { url: `/sites/${id}`, method: 'PATCH', body }
          : { url: '/sites', method: 'POST', body, idempotencyKey },
      invalidatesTags: (site) => (site ? ['Sites', 'Attendance', 'Home'] : []),
    }),
    clockStatus: build.query({
      async queryFn(_argument, { getState }, _options, ask) {
        const sentAt = Date.now();
        const { data, error } = await ask('/clock-status');
        if (error) return { error };
        const took = Date.now() - sentAt;
        const clockOffsetMs =
          Math.abs(took) <= LONGEST_MEASURING_MS
            ? Math.round(Date.parse(data.clock.asOf) - sentAt - took / 2)
            : (api.endpoints.clockStatus.select()(getState()).data?.clockOffsetMs ?? 0);
        return { data: { ...data, clockOffsetMs } };
      },
      providesTags: ['Attendance'],
    }),
    openShift: build.query({ query: () => '/open-shift', providesTags: ['Attendance'] }),
    clockEvents: pagedList(build, () => ({ url: '/clock-events', params: { limit: 10 } }), {
      providesTags: ['Attendance'],
    }),
    clockHistory: pagedList(build, '/clock-events', { providesTags: ['Attendance'] }),
    timesheet: build.query({
      query: (params) => ({ url: '/timesheet', params }),
      providesTags: ['Attendance', 'Leave'],
    }),
    timeCorrections: pagedList(build, '/time-corrections', { providesTags: ['Attendance'] }),
    timeCorrection: build.query({ query: (id) => `/time-corrections/${id}`, providesTags: ['Attendance'] }),
    correctTime: build.mutation({
      query: sending('POST', '/time-corrections'),
      invalidatesTags: (correction) => (correction ? ['Attendance', 'Home', 'Approvals'] : []),
    }),
    withdrawTimeCorrection: build.mutation({
      query: (id) => ({ url: `/time-corrections/${id}/withdraw`, method: 'POST' }),
      invalidatesTags: ['Attendance', 'Home', 'Approvals'],
    }),
    teamAttendance: wholeList(build, '/attendance/team', TEAM_VIEW),
    flaggedEvents: wholeList(build, '/attendance/flagged', TEAM_VIEW),
  }),
});

export const {
  useSitesQuery,
  useSiteQuery,
  useSaveSiteMutation,
  useClockStatusQuery,
  useOpenShiftQuery,
  useClockEventsInfiniteQuery,
  useClockHistoryInfiniteQuery,
  useTimesheetQuery,
  useLazyTimesheetQuery,
  useTimeCorrectionsInfiniteQuery,
  useTimeCorrectionQuery,
  useCorrectTimeMutation,
  useWithdrawTimeCorrectionMutation,
  useTeamAttendanceQuery,
  useFlaggedEventsQuery,
} = attendanceApi;

/** The status as it is cached, without asking for it again. */
export const useCachedClockStatus = () => attendanceApi.endpoints.clockStatus.useQueryState().data;

/** Puts the server's answer to an event into the cache, so that a plain clock-in costs no second request. */
export const showDelivered =
  ({ clock, ...event }) =>
  (dispatch, getState) => {
    const edits = {
      clockStatus: (status) => ({ ...status, clock }),
      clockEvents({ pages }) {
        if (!pages.some(({ items }) => items.some(({ id }) => id === event.id)))
          pages[0].items.unshift(event);
      },
    };
    for (const [endpoint, edit] of Object.entries(edits)) {
      const apply = () => dispatch(api.util.updateQueryData(endpoint, undefined, edit));
      apply();
      // An answer already on its way may be from before the event.
      dispatch(api.util.getRunningQueryThunk(endpoint, undefined))?.then(apply);
    }
    const changesHours = event.type === 'out' || event.flags.includes('offline');
    const hasStatus = attendanceApi.endpoints.clockStatus.select()(getState()).data;
    if (changesHours || !hasStatus) dispatch(api.util.invalidateTags(['Attendance', 'Home']));
  };
