import { flag, queryOf } from '../common/fields.js';
import { can } from '../common/permissions.js';
import { hasHistory } from './calendarChanges.js';
import { groupOperations } from './groupOperations.js';
import { holidayOperations } from './holidayOperations.js';
import { companyTime, describeCompany } from './records.js';
import { settingsSchema } from './schemas.js';
import { previewSettings, updateSettings } from './settings.js';
import { siteOperations } from './siteOperations.js';

export { auditActions } from './wording.js';

export const operations = [
  {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can reach its database',
    access: 'anyone',
    async run(ctx) {
      await ctx.connection.query('select 1');
      return { status: 'ok' };
    },
  },
  {
    method: 'GET',
    path: '/time',
    summary: "The server's time and the caller's date",
    access: 'signedIn',
    run: (ctx) => ({ now: ctx.instant, ...companyTime(ctx) }),
  },
  {
    method: 'GET',
    path: '/settings',
    summary: "The company's settings",
    access: 'employee',
    run: async (ctx) => ({
      ...describeCompany(ctx),
      ...(can(ctx.caller, 'admin') && { hasHistory: await hasHistory(ctx) }),
    }),
  },
  {
    method: 'PATCH',
    path: '/settings',
    summary: 'Change settings',
    action: 'settings_changed',
    access: 'admin',
    query: queryOf({ dryRun: flag() }),
    body: settingsSchema,
    preview: (ctx, { body }) => previewSettings(ctx, body),
    run: (ctx, { body }) => updateSettings(ctx, body),
  },
  ...siteOperations,
  ...groupOperations,
  ...holidayOperations,
];
