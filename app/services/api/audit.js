import { api, pagedList } from './api';

export const { useAuditLogInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    auditLog: pagedList(build, '/audit-log', { keepUnusedDataFor: 0, extraOptions: { memoryOnly: true } }),
  }),
});
