import { companyTime, describeCompany } from './records.js';
import { settingsSchema } from './schemas.js';
import { updateSettings } from './settings.js';
import { siteOperations } from './siteOperations.js';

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
    summary: "The server's time and the company's date",
    access: 'signedIn',
    run: (ctx) => ({ now: ctx.instant, ...companyTime(ctx) }),
  },
  {
    method: 'GET',
    path: '/settings',
    summary: "The company's settings",
    access: 'employee',
    run: (ctx) => describeCompany(ctx.company, ctx.now),
  },
  {
    method: 'PATCH',
    path: '/settings',
    summary: 'Change settings',
    action: 'settings_changed',
    access: 'admin',
    body: settingsSchema,
    run: (ctx, { body }) => updateSettings(ctx, body),
  },
  ...siteOperations,
];

export const auditActions = {
  company_created: 'Created the company',
  settings_changed: 'Changed the settings',
  site_added: ({ name }) => `Added the site ${name}`,
  site_changed: ({ name }) => `Changed the site ${name}`,
};
