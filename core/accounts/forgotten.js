// The request never looks the account up, so neither its answer nor its timing can show whether there is one.
import { HOUR_MS } from '../common/dates.js';
import { findCompanyByCode } from '../company/records.js';
import { findEmployeeByEmail } from '../people/records.js';
import { scheduleJob } from '../runtime/jobs.js';
import { limitRequests, lockoutKey } from './lockout.js';
import { CODES_REQUESTED } from './mailedCodes.js';

const LIMIT = { most: 3, quietMs: HOUR_MS };

export const forgottenKey = (ctx, { body }) => `forgot ${lockoutKey(ctx, body.companyCode, body.email)}`;

export async function askForReset(ctx, input) {
  const { sendsMail } = ctx.services;
  ctx.unchanged();
  if (sendsMail) {
    await limitRequests(ctx, forgottenKey(ctx, input), LIMIT);
    await scheduleJob(ctx, 'findForgottenAccount', input.body);
  }
  return { sendsMail };
}

export const findForgottenAccount = {
  async run({ input, reading, write }) {
    const company = await findCompanyByCode(reading(), input.companyCode);
    const employee = company && (await findEmployeeByEmail(reading(), company.id, input.email));
    if (!employee) return;
    const request = { employeeIds: [employee.id], purpose: 'reset' };
    await write((ctx) => ctx.emit(CODES_REQUESTED, request), { company, personId: employee.id });
  },
};
