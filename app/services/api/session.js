import { api, sending } from './api';

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query({
      query: () => '/session',
      providesTags: ['Session'],
      extraOptions: { memoryOnly: true },
    }),
    signIn: build.mutation({ query: sending('POST', '/auth/sign-in') }),
    activate: build.mutation({ query: sending('POST', '/auth/activate') }),
    setUpCompany: build.mutation({ query: sending('POST', '/setup') }),
    changePassword: build.mutation({ query: sending('POST', '/auth/change-password') }),
    getSettings: build.query({ query: () => '/settings', providesTags: ['Session'] }),
    updateSettings: build.mutation({
      query: sending('PATCH', '/settings'),
      invalidatesTags: ['Session', 'Home', 'Leave', 'Claims', 'Attendance'],
    }),
  }),
});

export const {
  useGetSessionQuery,
  useSignInMutation,
  useActivateMutation,
  useSetUpCompanyMutation,
  useChangePasswordMutation,
  useGetSettingsQuery,
  useUpdateSettingsMutation,
} = sessionApi;
