import { api, NOT_KEPT, sending } from './api';

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query({
      query: () => '/session',
      providesTags: ['Session'],
      extraOptions: { memoryOnly: true },
    }),
    serverFacts: build.query({ query: () => '/server', ...NOT_KEPT }),
    askForReset: build.mutation({ query: sending('POST', '/auth/forgot') }),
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
  useServerFactsQuery,
  useAskForResetMutation,
  useSignInMutation,
  useActivateMutation,
  useSetUpCompanyMutation,
  useChangePasswordMutation,
  useGetSettingsQuery,
  useUpdateSettingsMutation,
} = sessionApi;
