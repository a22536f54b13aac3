import { api, NOT_KEPT, pagedList } from './api';

const READS_RECORDS = { ...NOT_KEPT, providesTags: ['Leave', 'Claims', 'Attendance'] };

const routeOf =
  (ending) =>
  ({ report, ...params }) => ({ url: `/reports/${encodeURIComponent(report)}${ending}`, params });

export const { useReportInfiniteQuery, useReportRecordsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    report: pagedList(build, routeOf(''), READS_RECORDS),
    reportRecords: pagedList(build, routeOf('/records'), READS_RECORDS),
  }),
});
