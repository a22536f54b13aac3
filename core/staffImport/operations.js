import { LIMITS } from '../common/limits.js';
import { exportQuery } from '../runtime/exports.js';
import { commitImport, prepareImport, previewImport } from './index.js';
import { importQuery } from './schemas.js';
import { downloadTemplate, exportStaff } from './staffExport.js';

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
  {
    method: 'GET',
    path: '/employees/export',
    summary: "The staff and the leavers in the import's columns, as CSV or XLSX",
    access: 'admin',
    query: exportQuery(),
    run: (ctx, { query }) => exportStaff(ctx, query),
  },
].map((entry) => ({ feature: 'people', ...entry }));
