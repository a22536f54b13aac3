import { LIMITS } from '../common/limits.js';
import { importQuery } from '../people/schemas.js';
import { exportQuery } from '../runtime/exports.js';
import { commitImport, downloadTemplate, prepareImport, previewImport } from './index.js';

export const operations = [
  {
    method: 'POST',
    path: '/employees/import',
    summary: 'Add and update staff from a CSV or XLSX file, all or none',
    action: 'staff_imported',
    access: 'admin',
    query: importQuery,
    rateLimit: 'upload',
    uploadLimit: () => LIMITS.adminFileBytes,
    preview: previewImport,
    prepare: prepareImport,
    run: commitImport,
  },
  {
    method: 'GET',
    path: '/employees/import/template',
    summary: "A header for the import, with the company's leave types",
    access: 'admin',
    query: exportQuery(),
    run: (ctx, { query }) => downloadTemplate(ctx, query),
  },
].map((entry) => ({ feature: 'people', ...entry }));
