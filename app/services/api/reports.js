import { api, NOT_KEPT, pagedList } from './api';

const READS_RECORDS = { ...NOT_KEPT, providesTags: ['Leave', 'Claims', 'Attendance'] };

// A large company's year takes longer than the usual limit.
const TIMEOUT_MS = 60_000;

const routeOf =
  (ending) =>
  ({ report, ...params }) => ({
    url: `/reports/${encodeURIComponent(report)}${ending}`,
    params,
    timeout: TIMEOUT_MS,
  });

export const { useReportInfiniteQuery, useReportRecordsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    report: pagedList(build, routeOf(''), READS_RECORDS),
    reportRecords: pagedList(build, routeOf('/records'), READS_RECORDS),
  }),
});
