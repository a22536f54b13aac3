// Hashing is slow, so each use case has two halves: `prepare…` before the transaction, and the rest in it.
import { invalid, Refusal } from '../common/errors.js';
import { findCompanyByCode } from '../company/records.js';
import { findBySignInName } from '../people/numbers.js';
import { signInNameOf } from '../people/rules.js';
import {
  CODE_USED,
  findCredentials,
  findOpenCode,
  noteCodeUse,
  PASSWORD_CHANGED,
  setPassword,
} from './credentials.js';
import { clearFailures, lockoutKey, requireUnlocked, settleTry } from './lockout.js';
import { canSignIn, startSession } from './sessions.js';

const invalidCredentials = (message = 'Invalid credentials') =>
  new Refusal(401, 'invalid_credentials', message);

async function findAccount(ctx, { companyCode, email, employeeNumber }) {
  const name = email ?? employeeNumber;
  const company = await findCompanyByCode(ctx, companyCode);
  const employee = company && (await findBySignInName(ctx, company.id, name));
  const credentials = employee && canSignIn(employee) ? await findCredentials(ctx, employee.id) : {};
  return { company, employee, credentials, key: lockoutKey(ctx, companyCode, name) };
}

async function checkPassword(ctx, account, password) {
  await requireUnlocked(ctx, account.key);
  const { passwordHash } = account.credentials;
  const matches = await ctx.services.passwords.verify(passwordHash, password);
  return { ...account, matchedHash: matches ? passwordHash : null };
}

// The password may have been replaced since it was checked.
const settlePassword = (ctx, account, { matchedHash }) =>
  settleTry(ctx, account, matchedHash !== null && matchedHash === account.credentials.passwordHash);

export const lockAccount = (_, { prepared }) => prepared.employee?.id ?? prepared.key;

export const prepareSignIn = async (ctx, { body }) =>
  checkPassword(ctx, await findAccount(ctx, body), body.password);

export async function signIn(ctx, { body, prepared }) {
  const account = await findAccount(ctx, body);
  // Returned, not thrown, so that the failure's count is committed.
  if (!(await settlePassword(ctx, account, prepared))) return invalidCredentials();
  return startSession(ctx, account.company, account.employee);
}

async function requireCode(ctx, body) {
  const account = await findAccount(ctx, body);
  const code = findOpenCode(ctx, account.credentials, body.code);
  if (code) return { ...account, seenBy: code.seenBy };
  throw invalidCredentials(
    'Invalid credentials. The code may be used or expired; an admin can issue a new one.',
  );
}

export const prepareActivation = async (ctx, { body }) => ({
  ...(await requireCode(ctx, body)),
  passwordHash: await ctx.services.passwords.hash(body.password),
});

export async function activate(ctx, { body, prepared }) {
  const { company, employee, credentials, key, seenBy } = await requireCode(ctx, body);
  await setPassword(ctx, employee.id, prepared.passwordHash);
  await clearFailures(ctx, { key, credentials });
  await noteCodeUse(ctx, credentials);
  const isReset = Boolean(credentials.passwordHash);
  if (isReset) ctx.audit({ action: 'password_reset' });
  const session = await startSession(ctx, company, employee);
  await ctx.emit(CODE_USED, { employee, isReset, seenBy });
  return session;
}

const findOwnAccount = (ctx) =>
  findAccount(ctx, { companyCode: ctx.company.code, email: signInNameOf(ctx.caller) });

export const preparePasswordChange = async (ctx, { body }) => ({
  ...(await checkPassword(ctx, await findOwnAccount(ctx), body.currentPassword)),
  passwordHash: await ctx.services.passwords.hash(body.newPassword),
});

export async function changePassword(ctx, { prepared }) {
  if (!(await settlePassword(ctx, await findOwnAccount(ctx), prepared))) {
    return invalid({ currentPassword: 'This is not your current password.' });
  }
  await setPassword(ctx, ctx.caller.id, prepared.passwordHash);
  await ctx.emit(PASSWORD_CHANGED, { employee: ctx.caller });
  return {};
}
