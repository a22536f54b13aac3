import { conflict, forbidden } from '../common/errors.js';
import { createCompany } from '../people/newCompany.js';
import { hasCompanies } from '../company/records.js';
import { noteCodeUse, setPassword } from './credentials.js';
import { startSession } from './sessions.js';

const SETUP_PURPOSE = 'first-run setup';

/** The token of the first-run link, or null once the server has a company. */
export const findSetupToken = async (ctx) =>
  (await hasCompanies(ctx)) ? null : ctx.services.crypto.sign(SETUP_PURPOSE);

export async function prepareSetup(ctx, { body }) {
  if (!ctx.services.crypto.isSigned(SETUP_PURPOSE, body.setupToken)) {
    throw forbidden('This setup link is not valid. Open the link that the server printed when it started.');
  }
  return { passwordHash: await ctx.services.passwords.hash(body.password) };
}

export async function setUp(ctx, { body, prepared }) {
  if (await hasCompanies(ctx)) throw conflict('This server is already set up. Sign in instead.');
  const admin = await createCompany(ctx, body);
  await setPassword(ctx, admin.id, prepared.passwordHash);
  await noteCodeUse(ctx, { id: admin.id });
  return startSession(ctx, ctx.company, admin);
}
