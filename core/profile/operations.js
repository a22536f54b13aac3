import { date, flag, lastDate, pageQuery, queryOf } from '../common/fields.js';
import { onlyPage } from '../common/lists.js';
import { can } from '../common/permissions.js';
import { STAFF_CHANGED } from '../people/events.js';
import { requireEmployee } from '../people/records.js';
import { exportQuery } from '../runtime/exports.js';
import { lockCaller } from '../runtime/locks.js';
import { finishChange } from './applying.js';
import { exportChanges } from './changesExport.js';
import { followStaff, listExpiries } from './expiries.js';
import { requireChange } from './records.js';
import { enterChange, requestChange, withdrawChange } from './requests.js';
import { PROFILE_FLOW } from './rules.js';
import {
  newSectionSchema,
  profileChangeSchema,
  profileEntrySchema,
  sectionChangesSchema,
} from './schemas.js';
import { changeSection, createSection, listSections } from './sections.js';
import {
  describeChange,
  listOwnChanges,
  listRelatives,
  readChange,
  readProfile,
  readWholeChange,
} from './views.js';

export { homeSection } from './expiries.js';
export { auditActions, trailNotes } from './wording.js';

export const listeners = { [STAFF_CHANGED]: followStaff };

export const approvalKinds = {
  profile: {
    flow: PROFILE_FLOW,
    listSections,
    describe: async (ctx, { itemId }) => describeChange(ctx, await requireChange(ctx, itemId)),
    finish: finishChange,
    // Two people could be given the same email at once.
    locksCompany: ({ summary }) => summary.fields.includes('email'),
  },
};

export const operations = [
  {
    method: 'GET',
    path: '/me',
    summary: "The caller's record, contacts, family, own sections and pending changes",
    access: 'employee',
    query: queryOf({ masked: flag() }),
    run: (ctx, { query }) => readProfile(ctx, ctx.caller, { whole: !query.masked }),
  },
  {
    method: 'GET',
    path: '/employees/:id/profile',
    summary: "An employee's profile, with sensitive values masked",
    access: 'admin',
    run: async (ctx, { params }) => readProfile(ctx, await requireEmployee(ctx, params.id)),
  },
  {
    method: 'POST',
    path: '/employees/:id/profile-changes',
    summary: "Enter a change to any section of someone's profile, which holds at once",
    action: 'profile_change_entered',
    access: 'admin',
    status: 201,
    body: profileEntrySchema,
    run: (ctx, { params, body }) => enterChange(ctx, params.id, body),
  },
  {
    method: 'GET',
    path: '/profile-sections',
    summary: "The company's own profile sections; admins also get the retired ones",
    access: 'employee',
    run: async (ctx) =>
      onlyPage(
        (await listSections(ctx)).filter(({ active }) => active || can(ctx.caller, 'admin')).reverse(),
      ),
  },
  {
    method: 'POST',
    path: '/profile-sections',
    summary: 'Add a section to the profile',
    action: 'profile_section_added',
    access: 'admin',
    status: 201,
    body: newSectionSchema,
    run: (ctx, { body }) => createSection(ctx, body),
  },
  {
    method: 'PATCH',
    path: '/profile-sections/:id',
    summary: 'Change or retire a profile section',
    action: 'profile_section_changed',
    access: 'admin',
    body: sectionChangesSchema,
    run: (ctx, { params, body }) => changeSection(ctx, params.id, body),
  },
  {
    method: 'GET',
    path: '/profile-expiries',
    summary: "The staff's dates that have run out or will within 60 days, earliest first",
    access: 'admin',
    query: pageQuery(),
    run: (ctx, { query }) => listExpiries(ctx, query),
  },
  {
    method: 'GET',
    path: '/profile-changes/export',
    summary: 'The changes applied between two dates, with sensitive values whole',
    access: 'payroll',
    query: exportQuery({ from: date().required(), to: lastDate('from').required() }),
    run: (ctx, { query }) => exportChanges(ctx, query),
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
    run: (ctx, { query }) => listOwnChanges(ctx, query),
  },
  {
    method: 'POST',
    path: '/profile-changes',
    summary: 'Ask for a change to a section of the profile',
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
    method: 'GET',
    path: '/profile-changes/:id/whole',
    summary: 'A request with its sensitive values whole, for its owner or an admin who is deciding it',
    access: 'employee',
    run: (ctx, { params }) => readWholeChange(ctx, params.id),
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
