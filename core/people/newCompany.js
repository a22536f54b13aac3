import { invalid } from '../common/errors.js';
import { insertRow } from '../database/rows.js';
import { createEmployee } from './employees.js';
import { findCompanyByCode } from '../company/records.js';
import { requireTimezone } from '../company/settings.js';

const DEFAULT_SETTINGS = {
  currencyFixed: false,
  showServerTime: true,
  selfieRequired: false,
  workdays: [1, 2, 3, 4, 5],
  workStart: '09:00',
  graceMinutes: 10,
  requireDeliveryConsent: false,
};

/** Makes a company, which becomes the context's, and answers its first admin. */
export async function createCompany(ctx, { code, name, timezone, currency, adminName, adminEmail }) {
  requireTimezone(timezone);
  if (await findCompanyByCode(ctx, code)) throw invalid({ code: 'Another company has this code.' });
  const company = {
    id: ctx.newId(),
    code: code.toLowerCase(),
    name,
    timezone,
    currency,
    createdAt: ctx.instant,
  };
  ctx.actAs({ company: await insertRow(ctx, 'companies', { ...company, ...DEFAULT_SETTINGS }) });
  ctx.audit({ kind: 'company', action: 'company_created', recordId: company.id });
  return createEmployee(ctx, { fullName: adminName, email: adminEmail, role: 'admin' });
}
