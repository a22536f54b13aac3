import { api, pagedList, sending, wholeList } from './api';

const TOUCHED_BY_REQUEST = ['Profile', 'Home', 'Approvals'];

export const {
  useMeQuery: useProfileQuery,
  useProfileSectionsQuery,
  useAddProfileSectionMutation,
  useChangeProfileSectionMutation,
  useExpiriesInfiniteQuery,
  useReadWholeMutation,
  useEnterProfileChangeMutation,
  useProfileChangesInfiniteQuery,
  useProfileChangeQuery,
  useRequestProfileChangeMutation,
  useWithdrawProfileChangeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    // The caller's profile, or for an admin someone else's. Answers are stored, so sensitive values come masked.
    me: build.query({
      query: (employeeId) =>
        employeeId ? `/employees/${employeeId}/profile` : { url: '/me', params: { masked: true } },
      providesTags: ['Profile', 'Employees'],
    }),
    // A mutation, so that it is neither stored nor repeated: each look may be audited.
    readWhole: build.mutation({ query: (url) => url }),
    profileSections: wholeList(build, '/profile-sections', { providesTags: ['Profile'] }),
    addProfileSection: build.mutation({
      query: sending('POST', '/profile-sections'),
      invalidatesTags: ['Profile'],
    }),
    changeProfileSection: build.mutation({
      query: sending('PATCH', '/profile-sections/:id'),
      invalidatesTags: TOUCHED_BY_REQUEST,
    }),
    expiries: pagedList(build, '/profile-expiries', { providesTags: ['Profile'] }),
    enterProfileChange: build.mutation({
      query: sending('POST', '/employees/:id/profile-changes'),
      invalidatesTags: [...TOUCHED_BY_REQUEST, 'Employees'],
    }),
    profileChanges: pagedList(build, '/profile-changes', { providesTags: ['Profile'] }),
    profileChange: build.query({ query: (id) => `/profile-changes/${id}`, providesTags: ['Profile'] }),
    requestProfileChange: build.mutation({
      query: sending('POST', '/profile-changes'),
      invalidatesTags: TOUCHED_BY_REQUEST,
    }),
    withdrawProfileChange: build.mutation({
      query: (id) => ({ url: `/profile-changes/${id}/withdraw`, method: 'POST' }),
      invalidatesTags: TOUCHED_BY_REQUEST,
    }),
  }),
});
