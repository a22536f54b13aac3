import { pageQuery } from '../common/fields.js';
import { requireEmployee } from '../people/records.js';
import { lockCaller } from '../runtime/locks.js';
import { finishChange } from './applying.js';
import { listChanges, requireChange } from './records.js';
import { requestChange, withdrawChange } from './requests.js';
import { PROFILE_FLOW } from './rules.js';
import { profileChangeSchema } from './schemas.js';
import { listRelatives, readChange, readMe, withCurrent } from './views.js';

export { auditActions } from './wording.js';

export const approvalKinds = {
  profile: {
    flow: PROFILE_FLOW,
    describe: async (ctx, { itemId }) => withCurrent(ctx, await requireChange(ctx, itemId)),
    finish: finishChange,
    // Two people could be given the same email at once.
    locksCompany: ({ summary }) => summary.fields.includes('email'),
  },
};

export const operations = [
  {
    method: 'GET',
    path: '/me',
    summary: "The caller's record, contacts, family and pending changes",
    access: 'employee',
    run: readMe,
  },
  {
    method: 'GET',
    path: '/employees/:id/relatives',
    summary: "An employee's emergency contacts and family members",
    access: 'admin',
    run: async (ctx, { params }) => listRelatives(ctx, (await requireEmployee(ctx, params.id)).id),
  },
  {
    method: 'GET',
    path: '/profile-changes',
    summary: "The caller's change requests",
    access: 'employee',
    query: pageQuery(),
    run: (ctx, { query }) => listChanges(ctx, { ...query, employeeId: ctx.caller.id }),
  },
  {
    method: 'POST',
    path: '/profile-changes',
    summary: 'Ask for a change to particulars, an emergency contact or a family member',
    action: 'profile_change_requested',
    access: 'employee',
    status: 201,
    body: profileChangeSchema,
    lock: lockCaller,
    run: (ctx, { body }) => requestChange(ctx, body),
  },
  {
    method: 'GET',
    path: '/profile-changes/:id',
    summary: 'A change request, with its trail',
    access: 'employee',
    run: (ctx, { params }) => readChange(ctx, params.id),
  },
  {
    method: 'POST',
    path: '/profile-changes/:id/withdraw',
    summary: 'Withdraw a pending change request',
    action: 'profile_change_withdrawn',
    access: 'employee',
    lock: lockCaller,
    run: (ctx, { params }) => withdrawChange(ctx, params.id),
  },
];
