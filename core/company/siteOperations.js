import { flag, pageQuery, queryOf } from '../common/fields.js';
import { newSiteSchema, siteChangesSchema } from './schemas.js';
import { createSite, pageOfSites, previewSiteChange, requireSite, updateSite } from './sites.js';

// The audit log and the API's description list sites with clocking.
export const siteOperations = [
  {
    method: 'GET',
    path: '/sites',
    summary: 'List the work sites',
    access: 'employee',
    query: pageQuery(),
    run: (ctx, { query }) => pageOfSites(ctx, query),
  },
  {
    method: 'POST',
    path: '/sites',
    summary: 'Add a site',
    action: 'site_added',
    access: 'admin',
    status: 201,
    body: newSiteSchema,
    run: (ctx, { body }) => createSite(ctx, body),
  },
  {
    method: 'GET',
    path: '/sites/:id',
    summary: 'One site',
    access: 'employee',
    run: (ctx, { params }) => requireSite(ctx, params.id),
  },
  {
    method: 'PATCH',
    path: '/sites/:id',
    summary: 'Change or retire a site',
    action: 'site_changed',
    access: 'admin',
    query: queryOf({ dryRun: flag() }),
    body: siteChangesSchema,
    preview: (ctx, { params, body }) => previewSiteChange(ctx, params.id, body),
    run: (ctx, { params, body }) => updateSite(ctx, params.id, body),
  },
].map((entry) => ({ feature: 'attendance', ...entry }));
