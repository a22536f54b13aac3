import { api, pagedList } from './api';

export const { useErrorReportsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    errorReports: pagedList(build, '/error-reports', { extraOptions: { memoryOnly: true } }),
  }),
});
