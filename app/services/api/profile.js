import { api, pagedList, sending } from './api';

const TOUCHED_BY_REQUEST = ['Profile', 'Home', 'Approvals'];

export const {
  useMeQuery,
  useRelativesQuery,
  useProfileChangesInfiniteQuery,
  useProfileChangeQuery,
  useRequestProfileChangeMutation,
  useWithdrawProfileChangeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query({ query: () => '/me', providesTags: ['Profile', 'Employees'] }),
    relatives: build.query({ query: (id) => `/employees/${id}/relatives`, providesTags: ['Profile'] }),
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
