import { inUseFirst } from '../../../core/common/lists';
import { api, NOT_KEPT, pagedList, sending, wholeList } from './api';
import { TOUCHED_BY_STAFF_CHANGES } from './people';

const saving = ({ path, ...record }) =>
  (record.id ? sending('PATCH', `${path}/:id`) : sending('POST', path))(record);

export const {
  useRegionsQuery,
  useDepartmentsQuery,
  useSchedulesQuery,
  useScheduleQuery,
  useSaveGroupMutation,
  useChangeTermsMutation,
  useRehireMutation,
  useSaveHolidayMutation,
  useRosterInfiniteQuery,
  useSetRosterMutation,
  usePasteRosterMutation,
  useComingShiftsQuery,
  useDryRunMutation,
} = api.injectEndpoints({
  endpoints(build) {
    const groups = (url) =>
      wholeList(build, url, { arrange: (all) => all.sort(inUseFirst), providesTags: ['Employees'] });
    const write = (query) => build.mutation({ query, invalidatesTags: TOUCHED_BY_STAFF_CHANGES });

    return {
      regions: groups('/regions'),
      departments: groups('/departments'),
      schedules: groups('/schedules'),
      schedule: build.query({ query: (id) => `/schedules/${id}`, providesTags: ['Employees'] }),
      saveGroup: write(saving),
      changeTerms: write(sending('POST', '/employees/terms')),
      rehire: write(sending('POST', '/employees/:id/rehire')),
      saveHoliday: write((holiday) => saving({ path: '/holidays', ...holiday })),
      roster: pagedList(build, '/roster', { providesTags: ['Employees'], ...NOT_KEPT }),
      setRoster: write(sending('PUT', '/roster')),
      pasteRoster: write(sending('PUT', '/roster/cells')),
      comingShifts: build.query({ query: () => '/shifts', providesTags: ['Employees'] }),
      dryRun: build.mutation({ query: (request) => ({ ...request, params: { dryRun: true } }) }),
    };
  },
});
