import { readBalances } from './balances.js';
import { calendarOperations } from './calendarOperations.js';
import { entitlementOperations } from './entitlementOperations.js';
import { requestOperations } from './requestOperations.js';

export { approvalKinds } from './decisions.js';

export const operations = [...calendarOperations, ...entitlementOperations, ...requestOperations];

export const homeSection = async (ctx) => ({ balances: await readBalances(ctx, ctx.caller) });
