import { CALENDAR_CHANGING } from '../company/calendarChanges.js';
import { EMPLOYEE_CHANGING } from '../people/events.js';
import { awayOperations } from './awayOperations.js';
import { readBalances } from './balances.js';
import { calendarOperations } from './calendarOperations.js';
import { followEmployeeChange } from './employeeChanges.js';
import { entitlementOperations } from './entitlementOperations.js';
import { followCalendarChange } from './recount.js';
import { requestOperations } from './requestOperations.js';

export { auditActions, trailNotes } from './wording.js';
export { approvalKinds } from './decisions.js';

export const operations = [
  ...awayOperations,
  ...calendarOperations,
  ...entitlementOperations,
  ...requestOperations,
];

export const homeSection = async (ctx) => ({ balances: await readBalances(ctx, ctx.caller) });

export const listeners = {
  [EMPLOYEE_CHANGING]: followEmployeeChange,
  [CALENDAR_CHANGING]: followCalendarChange,
};
