import { tableBuilder } from '../database/tables.js';
import foundation from './001-foundation.js';
import people from './002-people.js';
import approvals from './003-approvals.js';
import leave from './004-leave.js';
import claims from './005-claims.js';
import attendance from './006-attendance.js';
import profile from './007-profile.js';
import pay from './008-pay.js';
import errorReports from './009-errorReports.js';
import setupRevisions from './010-setupRevisions.js';
import storedCodes from './011-storedCodes.js';
import dropSetupRevisions from './012-dropSetupRevisions.js';
import jobs from './013-jobs.js';
import fileLimits from './014-fileLimits.js';
import standIns from './015-standIns.js';
import payProof from './016-payProof.js';
import leaving from './017-leaving.js';
import resetChecks from './018-resetChecks.js';
import employment from './019-employment.js';
import leavePolicies from './020-leavePolicies.js';
import claimPolicies from './021-claimPolicies.js';
import notices from './022-notices.js';
import staffImport from './023-staffImport.js';
import hours from './024-hours.js';
import profileSections from './025-profileSections.js';
import periods from './026-periods.js';
import retention from './027-retention.js';
import leaveByDates from './028-leaveByDates.js';

// Append only: a database records each number that it has applied.
const MIGRATIONS = [
  foundation,
  people,
  approvals,
  leave,
  claims,
  attendance,
  profile,
  pay,
  errorReports,
  setupRevisions,
  storedCodes,
  dropSetupRevisions,
  jobs,
  fileLimits,
  standIns,
  payProof,
  leaving,
  resetChecks,
  employment,
  leavePolicies,
  claimPolicies,
  notices,
  staffImport,
  hours,
  profileSections,
  periods,
  retention,
  leaveByDates,
];

const LATEST_VERSION = MIGRATIONS.length;

/** How many migrations a database has had. One from a newer program is refused. */
export async function readVersion({ db }) {
  const { version } = await db
    .selectFrom('migrations')
    .select(db.fn.max('version').as('version'))
    .executeTakeFirst();
  if (version > LATEST_VERSION) {
    throw new Error(
      'This database was written by a newer Leave Claims. Upgrade the program; nothing was changed.',
    );
  }
  return version ?? 0;
}

/** Applies what is missing, inside the caller's transaction. One that converts rows may need the time, `now`. */
export async function applyMigrations(connection, toVersion = LATEST_VERSION, now = undefined) {
  await connection.query('create table if not exists migrations (version integer primary key)');
  for (let version = (await readVersion(connection)) + 1; version <= toVersion; version += 1) {
    await MIGRATIONS[version - 1]({ ...tableBuilder(connection), now });
    await connection.db.insertInto('migrations').values({ version }).execute();
  }
}
