import { APPROVAL_MOVED } from '../approvals/index.js';
import { choice, date, id, lastDate, pageQuery, queryOf } from '../common/fields.js';
import { exportQuery } from '../runtime/exports.js';
import { MEGABYTE } from '../common/limits.js';
import { uploadOperation } from '../files/operations.js';
import { END_DATE_PROPOSED, STAFF_CHANGED } from '../people/events.js';
import { lockCaller } from '../runtime/locks.js';
import { announceCorrection } from './changedHours.js';
import { recordEvent } from './clocking.js';
import { readClock, readClockStatus } from './clockStatus.js';
import { requestCorrection } from './correctionRequests.js';
import { correctionApproval, withdrawCorrection } from './corrections.js';
import { listCorrections, readCorrection } from './correctionViews.js';
import { listEvents } from './history.js';
import { EXPORT_LAYOUTS, exportHours } from './hoursExport.js';
import {
  findOpenShift,
  noteDepartures,
  requireMayPunch,
  requireMayStillSend,
  requireNoHoursAfter,
} from './leavers.js';
import { clockEventSchema, correctionSchema } from './schemas.js';
import { listFlagged, listPresence } from './team.js';
import { readTimesheet } from './timesheet.js';

export { auditActions, trailNotes } from './wording.js';

export const homeSection = async (ctx) => ({ clock: await readClock(ctx) });

export const approvalKinds = { time_correction: correctionApproval };

export const listeners = {
  [APPROVAL_MOVED]: announceCorrection,
  [END_DATE_PROPOSED]: requireNoHoursAfter,
  [STAFF_CHANGED]: noteDepartures,
};

export const operations = [
  {
    method: 'GET',
    path: '/clock-status',
    summary: 'Whether the caller is clocked in, with their sites and the settings for clocking',
    access: 'employee',
    run: readClockStatus,
  },
  {
    method: 'GET',
    path: '/open-shift',
    summary: 'The shift that the caller can still clock out of, also as a leaver',
    access: 'signedIn',
    run: async (ctx) => ({ openShift: await findOpenShift(ctx, ctx.caller) }),
  },
  {
    method: 'POST',
    path: '/clock-events',
    summary: 'Clock in or out; the same id again answers the stored event',
    action: 'clocked_in',
    access: 'signedIn',
    status: 201,
    body: clockEventSchema,
    lock: lockCaller,
    async run(ctx, { body }) {
      await requireMayPunch(ctx, body);
      return recordEvent(ctx, body);
    },
  },
  {
    ...uploadOperation,
    path: '/selfies',
    summary: 'Upload the selfie of a clock-in, also as a leaver',
    access: 'signedIn',
    uploadLimit: () => MEGABYTE,
    prepare(ctx, input) {
      requireMayStillSend(ctx);
      return uploadOperation.prepare(ctx, input, { isSelfie: true });
    },
  },
  {
    method: 'GET',
    path: '/clock-events',
    summary: "The caller's clock events",
    access: 'employee',
    query: pageQuery(),
    run: (ctx, { query }) => listEvents(ctx, query),
  },
  {
    method: 'GET',
    path: '/timesheet',
    summary: "A week's pairs and hours",
    access: 'employee',
    query: queryOf({ week: date(), employeeId: id() }),
    run: (ctx, { query }) => readTimesheet(ctx, query),
  },
  {
    method: 'GET',
    path: '/time-corrections',
    summary: "The caller's time corrections",
    access: 'employee',
    query: pageQuery(),
    run: (ctx, { query }) => listCorrections(ctx, query),
  },
  {
    method: 'POST',
    path: '/time-corrections',
    summary: 'Ask for a time correction or, as their manager or an admin, enter one for someone else',
    action: 'time_correction_requested',
    access: 'employee',
    status: 201,
    body: correctionSchema,
    lock: (ctx, { body }) => body.employeeId ?? ctx.caller.id,
    run: (ctx, { body }) => requestCorrection(ctx, body),
  },
  {
    method: 'GET',
    path: '/time-corrections/:id',
    summary: 'A time correction, with what was clocked and its trail',
    access: 'employee',
    run: (ctx, { params }) => readCorrection(ctx, params.id),
  },
  {
    method: 'POST',
    path: '/time-corrections/:id/withdraw',
    summary: 'Withdraw a pending time correction',
    action: 'time_correction_withdrawn',
    access: 'employee',
    lock: lockCaller,
    run: (ctx, { params }) => withdrawCorrection(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/attendance/team',
    summary: "Who of the caller's people is in, out, late or on leave",
    access: 'approver',
    query: pageQuery({ date: date() }),
    run: (ctx, { query }) => listPresence(ctx, query),
  },
  {
    method: 'GET',
    path: '/attendance/flagged',
    summary: "A week's flagged events of the caller's people, paged by person",
    access: 'approver',
    query: pageQuery({ week: date() }),
    run: (ctx, { query }) => listFlagged(ctx, query),
  },
  {
    method: 'GET',
    path: '/attendance/export',
    summary: "A period's hours of the caller's people, as CSV or XLSX",
    access: 'approverOrPayroll',
    query: exportQuery({
      from: date().required(),
      to: lastDate('from').required(),
      by: choice(EXPORT_LAYOUTS),
    }),
    run: (ctx, { query }) => exportHours(ctx, query),
  },
];
