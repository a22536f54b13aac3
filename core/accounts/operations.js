import { describeCompany } from '../company/records.js';
import { STAFF_CHANGED } from '../people/events.js';
import { lockCaller } from '../runtime/locks.js';
import { codeUsesToShow, findCredentials } from './credentials.js';
import { inviteOperations } from './inviteOperations.js';
import { endLostAccess } from './lostAccess.js';
import { activateSchema, changePasswordSchema, setupSchema, signInSchema } from './schemas.js';
import { endSession } from './sessions.js';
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
    employee: ctx.caller,
    company: describeCompany(ctx.company, ctx.now),
    codeUses: codeUsesToShow(ctx, await findCredentials(ctx, ctx.caller.id)),
  };
}

export const listeners = { [STAFF_CHANGED]: endLostAccess };

const withPassword = { method: 'POST', carriesPassword: true, rateLimit: 'signIn' };

export const operations = [
  {
    ...withPassword,
    path: '/setup',
    summary: 'Create the first company, with the token of the link that an empty server prints',
    action: 'Set up the server',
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
    action: 'Signed in',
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
    action: 'Activated the account',
    access: 'anyone',
    body: activateSchema,
    prepare: prepareActivation,
    lock: lockAccount,
    run: activate,
  },
  {
    ...withPassword,
    path: '/auth/change-password',
    summary: 'Change the password, which ends all other sign-ins',
    action: 'Changed the password',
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
    action: 'Signed out',
    access: 'signedIn',
    lock: lockCaller,
    async run(ctx) {
      await endSession(ctx);
      return {};
    },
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
