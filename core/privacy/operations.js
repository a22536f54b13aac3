import { requireEmployee } from '../people/records.js';
import { downloadArchive, linkToArchive } from './archive.js';
import { eraseLeaver } from './erasure.js';
import { eraseMentions } from './mentions.js';
import { applyRetention } from './retention.js';
import { erasureSchema } from './schemas.js';
import { measureSpace } from './space.js';

export const jobs = { applyRetention, eraseMentions };

export const auditActions = {
  employee_erased: 'Erased a leaver',
  personal_data_exported: 'Downloaded personal data',
};

export const operations = [
  {
    method: 'GET',
    path: '/me/data/link',
    summary: "A link to a ZIP of the caller's data, which lives 60 seconds",
    access: 'employee',
    run: (ctx) => linkToArchive(ctx, ctx.caller),
  },
  {
    method: 'GET',
    path: '/employees/:id/data/link',
    summary: "A link to a ZIP of someone's data, without sensitive values or the content of pay documents",
    access: 'admin',
    run: async (ctx, { params }) => linkToArchive(ctx, await requireEmployee(ctx, params.id)),
  },
  {
    method: 'GET',
    path: '/personal-data/:id/:copy',
    summary: "One person's data, by its signed link",
    access: 'anyone',
    signedLink: true,
    run: (ctx, { params }) => downloadArchive(ctx, params),
  },
  {
    method: 'POST',
    path: '/employees/:id/erase',
    summary: 'Remove who a leaver was, and keep their totals',
    action: 'employee_erased',
    access: 'admin',
    body: erasureSchema,
    run: (ctx, { params, body }) => eraseLeaver(ctx, params.id, body),
  },
  {
    method: 'GET',
    path: '/settings/space',
    summary: "The space that the company's files take",
    access: 'admin',
    run: measureSpace,
  },
].map((entry) => ({ feature: 'people', ...entry }));
