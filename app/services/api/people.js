import newId from '../../utils/newId';
import { api, NOT_KEPT, pagedList, sending } from './api';

// Other people's records are never written to the device.
const IN_MEMORY = { providesTags: ['Employees'], ...NOT_KEPT };

export const TOUCHED_BY_STAFF_CHANGES = [
  'Employees',
  'Session',
  'Home',
  'Approvals',
  'Leave',
  'Attendance',
  'Profile',
];

export const refreshAfterStaffChanges = () => api.util.invalidateTags(TOUCHED_BY_STAFF_CHANGES);

export const refreshEmployees = () => api.util.invalidateTags(['Employees']);

export const {
  useSearchPeopleInfiniteQuery,
  useEmployeesInfiniteQuery,
  useEmployeeQuery,
  usePersonQuery,
  useLeaverReviewQuery,
  useInviteCountsQuery,
  useAddEmployeeMutation,
  useUpdateEmployeeMutation,
  useMailInvitesMutation,
  useInviteEmployeeMutation,
  useIssueSlipsMutation,
  useHandOverMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    searchPeople: pagedList(build, '/people', IN_MEMORY),
    employees: pagedList(
      build,
      (query) => ({ url: '/employees', params: { ...query, order: 'name' } }),
      IN_MEMORY,
    ),
    person: build.query({ query: (id) => `/people/${id}`, ...IN_MEMORY }),
    employee: build.query({ query: (id) => `/employees/${id}`, ...IN_MEMORY }),
    leaverReview: build.query({
      query: ({ id, endDate }) => ({ url: `/employees/${id}/leaver-review`, params: { endDate } }),
      ...IN_MEMORY,
    }),
    inviteCounts: build.query({ query: (params) => ({ url: '/employees/invites', params }), ...IN_MEMORY }),
    addEmployee: build.mutation({
      query: sending('POST', '/employees'),
      invalidatesTags: TOUCHED_BY_STAFF_CHANGES,
    }),
    updateEmployee: build.mutation({
      query: sending('PATCH', '/employees/:id'),
      invalidatesTags: TOUCHED_BY_STAFF_CHANGES,
    }),
    handOver: build.mutation({
      query: sending('POST', '/employees/:id/handover'),
      invalidatesTags: TOUCHED_BY_STAFF_CHANGES,
    }),
    issueSlips: build.mutation({
      query: sending('POST', '/employees/invites/slips'),
      invalidatesTags: ['Employees'],
    }),
    mailInvites: build.mutation({
      query: sending('POST', '/employees/invites/mail'),
      invalidatesTags: ['Employees'],
    }),
    inviteEmployee: build.mutation({
      // A repeated key would answer without the code, so each try has its own.
      query: ({ id, ...body }) => ({
        url: `/employees/${id}/invite`,
        method: 'POST',
        body,
        idempotencyKey: newId(),
      }),
      invalidatesTags: ['Employees'],
    }),
  }),
});
