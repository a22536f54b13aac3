// The one table of operations. docs/architecture.md describes an entry, and what a feature can export.
import * as accounts from './accounts/operations.js';
import * as approvals from './approvals/operations.js';
import * as attendance from './attendance/operations.js';
import * as audit from './audit/operations.js';
import * as claims from './claims/operations.js';
import { groupBy } from './common/lists.js';
import { isPermission } from './common/permissions.js';
import { joinWording } from './common/wording.js';
import * as company from './company/operations.js';
import * as errorReports from './errorReports/operations.js';
import * as files from './files/operations.js';
import { homeOperation } from './home/operations.js';
import * as leave from './leave/operations.js';
import * as leavers from './leavers/operations.js';
import * as notices from './notices/operations.js';
import * as pay from './pay/operations.js';
import * as people from './people/operations.js';
import * as periods from './periods/operations.js';
import * as privacy from './privacy/operations.js';
import * as profile from './profile/operations.js';
import * as reports from './reports/operations.js';
import * as staffImport from './staffImport/operations.js';

const FEATURES = {
  accounts,
  company,
  people,
  files,
  approvals,
  leave,
  claims,
  attendance,
  profile,
  pay,
  periods,
  staffImport,
  leavers,
  notices,
  reports,
  audit,
  privacy,
  errorReports,
};

const exported = (name) => Object.values(FEATURES).flatMap((feature) => feature[name] ?? []);

export const approvalKinds = Object.fromEntries(
  Object.entries(FEATURES).flatMap(([feature, module]) =>
    Object.entries(module.approvalKinds ?? {}).map(([itemType, kind]) => [itemType, { feature, ...kind }]),
  ),
);

export const jobs = Object.assign({}, ...exported('jobs'));

/** By event, in the order of the features. */
export const listeners = groupBy(exported('listeners').flatMap(Object.entries), ([event]) => event);

export const wording = {
  auditActions: joinWording('auditActions', exported('auditActions')),
  trailNotes: joinWording('trailNotes', exported('trailNotes')),
};

export const operations = [
  homeOperation(exported('homeSection')),
  ...Object.entries(FEATURES).flatMap(([feature, module]) =>
    module.operations.map((entry) => ({ feature, ...entry })),
  ),
];

for (const { method, path, access, action } of operations) {
  if (!isPermission(access)) throw new Error(`${method} ${path} does not say who may call it.`);
  if (method !== 'GET' && !action) throw new Error(`${method} ${path} names no action for the audit log.`);
  if (action) wording.auditActions.requireCode(action);
}
