import { api, NOT_KEPT, pagedList } from './api';

export const { useAuditLogInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    auditLog: pagedList(build, '/audit-log', NOT_KEPT),
  }),
});
