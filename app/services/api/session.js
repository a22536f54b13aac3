import { api } from './api';

const post = (url) => (body) => ({ url, method: 'POST', body });

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query({
      query: () => '/session',
      providesTags: ['Session'],
      extraOptions: { memoryOnly: true },
    }),
    signIn: build.mutation({ query: post('/auth/sign-in') }),
    activate: build.mutation({ query: post('/auth/activate') }),
    setUpCompany: build.mutation({ query: post('/setup') }),
    changePassword: build.mutation({ query: post('/auth/change-password') }),
    getSettings: build.query({ query: () => '/settings', providesTags: ['Session'] }),
    updateSettings: build.mutation({
      query: (body) => ({ url: '/settings', method: 'PATCH', body }),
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
