import { issueCode } from '../../core/accounts/credentials.js';
import { canSignIn } from '../../core/accounts/sessions.js';
import { notFound } from '../../core/common/errors.js';
import { validate } from '../../core/common/validation.js';
import { createCompany } from '../../core/people/newCompany.js';
import { findCompanyByCode } from '../../core/company/records.js';
import { newCompanySchema } from '../../core/company/schemas.js';
import { findBySignInName } from '../../core/people/numbers.js';
import { requireExistingDatabase } from '../database/open.js';
import { openApplication } from '../services.js';

async function printCode({ data, databaseUrl, json }, makeCode) {
  const application = await openApplication({ data, databaseUrl });
  try {
    const inviteCode = await makeCode(application);
    const advice = 'Open the app, choose "Activate", and set a password with it within 7 days.';
    console.log(json ? JSON.stringify({ inviteCode }) : `One-time code: ${inviteCode}\n${advice}`);
  } finally {
    await application.close();
  }
}

export const addCompany = (application, details) =>
  application.write({}, async (ctx) => issueCode(ctx, (await createCompany(ctx, details)).id));

export function companyCreate({ code, name, timezone, currency, adminEmail, adminName, ...options }) {
  const details = validate(newCompanySchema, {
    code,
    name,
    timezone,
    currency: currency.toUpperCase(),
    adminEmail,
    adminName,
  });
  return printCode(options, (application) => addCompany(application, details));
}

export function invite({ company: code, email, ...options }) {
  requireExistingDatabase(options);
  return printCode(options, async (application) => {
    const company = await findCompanyByCode(application.reading(), code);
    if (!company) throw notFound('company');
    return application.write({ company }, async (ctx) => {
      const employee = await findBySignInName(ctx, company.id, email);
      if (!employee || !canSignIn(employee)) throw notFound('active employee');
      ctx.audit({
        kind: 'people',
        action: 'code_issued_by_command',
        subjectId: employee.id,
      });
      return issueCode(ctx, employee.id);
    });
  });
}
