import { invalid } from '../common/errors.js';
import { insertRow } from '../database/rows.js';
import { createEmployee } from './employees.js';
import { findCompanyByCode, withPresentSettings } from '../company/records.js';
import { requireTimezone } from '../company/clock.js';

const DEFAULT_SETTINGS = {
  currencyFixed: false,
  showServerTime: true,
  selfieRequired: false,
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
    terms: [{ from: null, timezone, workdays: [1, 2, 3, 4, 5], workStart: '09:00' }],
    currency,
    createdAt: ctx.instant,
  };
  const stored = await insertRow(ctx, 'companies', { ...company, ...DEFAULT_SETTINGS });
  ctx.actAs({ company: withPresentSettings(stored, ctx.now) });
  ctx.audit({ kind: 'company', action: 'company_created', recordId: company.id });
  return createEmployee(ctx, { fullName: adminName, email: adminEmail, role: 'admin' });
}
