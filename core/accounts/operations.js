import { describeCompany, hasCompanies } from '../company/records.js';
import { STAFF_CHANGED } from '../people/events.js';
import { lockCaller } from '../runtime/locks.js';
import { codeUsesToShow, findCredentials } from './credentials.js';
import { askForReset, findForgottenAccount, forgottenKey } from './forgotten.js';
import { inviteOperations } from './inviteOperations.js';
import { endLostAccess } from './lostAccess.js';
import { noteEmailChanges } from './mailedCodes.js';
import {
  activateSchema,
  changePasswordSchema,
  forgotSchema,
  revokeSchema,
  setupSchema,
  signInSchema,
} from './schemas.js';
import { endSession, findSessionByKey, revokeSession } from './sessions.js';
import { prepareSetup, setUp } from './setup.js';
import {
  activate,
  changePassword,
  lockAccount,
  prepareActivation,
  preparePasswordChange,
  prepareSignIn,
  signIn,
} from './signIn.js';

async function describeSession(ctx) {
  return {
    signOutKey: ctx.sessionId,
    employee: ctx.caller,
    company: describeCompany(ctx),
    codeUses: codeUsesToShow(ctx, await findCredentials(ctx, ctx.caller.id)),
  };
}

export { homeSection } from './lockNotices.js';

export const listeners = {
  async [STAFF_CHANGED](ctx, staffChanges) {
    await endLostAccess(ctx, staffChanges);
    await noteEmailChanges(ctx, staffChanges);
  },
};

export const jobs = { findForgottenAccount };

const withPassword = { method: 'POST', carriesPassword: true, rateLimit: 'signIn' };

export const operations = [
  {
    method: 'GET',
    path: '/server',
    summary: 'Whether the server has a company yet, and whether it sends mail',
    access: 'anyone',
    run: async (ctx) => ({ isSetUp: await hasCompanies(ctx), sendsMail: ctx.services.sendsMail }),
  },
  {
    ...withPassword,
    path: '/setup',
    summary: 'Create the first company, with the token of the link that an empty server prints',
    action: 'server_set_up',
    access: 'anyone',
    status: 201,
    body: setupSchema,
    prepare: prepareSetup,
    run: setUp,
  },
  {
    ...withPassword,
    path: '/auth/sign-in',
    summary: 'Sign in',
    action: 'signed_in',
    access: 'anyone',
    body: signInSchema,
    prepare: prepareSignIn,
    lock: lockAccount,
    run: signIn,
  },
  {
    ...withPassword,
    path: '/auth/activate',
    summary: 'Set a first or a forgotten password with a one-time code',
    action: 'account_activated',
    access: 'anyone',
    body: activateSchema,
    prepare: prepareActivation,
    lock: lockAccount,
    run: activate,
  },
  {
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Mail a reset code, if there is such an account',
    action: 'code_mailed',
    access: 'anyone',
    rateLimit: 'forgot',
    body: forgotSchema,
    lock: forgottenKey,
    run: askForReset,
  },
  {
    ...withPassword,
    path: '/auth/change-password',
    summary: 'Change the password, which ends all other sign-ins',
    action: 'password_changed',
    access: 'signedIn',
    body: changePasswordSchema,
    prepare: preparePasswordChange,
    lock: lockCaller,
    run: changePassword,
  },
  {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this token',
    action: 'signed_out',
    access: 'signedIn',
    lock: lockCaller,
    async run(ctx) {
      await endSession(ctx);
      return {};
    },
  },
  {
    method: 'POST',
    path: '/auth/revoke',
    summary: 'End a token by its signOutKey, for a device that signed out while offline',
    action: 'signed_out',
    access: 'anyone',
    rateLimit: 'signIn',
    body: revokeSchema,
    prepare: findSessionByKey,
    lock: (_, { body, prepared }) => prepared.holder?.id ?? body.signOutKey,
    run: revokeSession,
  },
  {
    method: 'GET',
    path: '/session',
    summary: 'Who is signed in, and their company',
    access: 'signedIn',
    run: describeSession,
  },
  ...inviteOperations,
];

export const auditActions = {
  server_set_up: 'Set up the server',
  signed_in: 'Signed in',
  signed_out: 'Signed out',
  account_locked: 'Locked for 15 minutes after five wrong passwords',
  account_activated: 'Activated the account',
  password_changed: 'Changed the password',
  password_reset: 'Reset the password with a code',
};
