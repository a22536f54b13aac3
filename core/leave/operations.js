import { readBalances } from './balances.js';
import calendars from './routes/calendars.js';
import entitlements from './routes/entitlements.js';
import requests from './routes/requests.js';

export { approvalKinds } from './decisions.js';

export const operations = [...calendars, ...entitlements, ...requests];

export const homeSection = async (ctx) => ({ balances: await readBalances(ctx, ctx.caller) });
