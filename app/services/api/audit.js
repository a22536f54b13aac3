import { api, NOT_KEPT, pagedList } from './api';

export const { useAuditLogInfiniteQuery, useAuditEntryQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    auditLog: pagedList(build, '/audit-log', NOT_KEPT),
    auditEntry: build.query({ query: (id) => `/audit-log/${id}`, ...NOT_KEPT }),
  }),
});
