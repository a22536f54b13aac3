import { pageQuery } from '../common/fields.js';
import { listReports, storeReport } from './reports.js';
import { errorReportSchema } from './schemas.js';

export const operations = [
  {
    method: 'POST',
    path: '/error-reports',
    summary: 'Report an error in the app. Nothing is stored about who sent it',
    action: 'error_reported',
    access: 'signedIn',
    body: errorReportSchema,
    // Reports wait only for each other, never for the company's work.
    lock: (ctx) => `error reports of ${ctx.company.id}`,
    run: (ctx, { body }) => storeReport(ctx, body),
  },
  {
    method: 'GET',
    path: '/error-reports',
    summary: "The app's newest error reports",
    access: 'admin',
    query: pageQuery(),
    run: (ctx, { query }) => listReports(ctx, { ...query, companyId: ctx.company.id }),
  },
];

export const auditActions = {
  error_reported: 'Reported an error',
};
