import { localDate } from '../runtime/zone.js';

/** The zone of a person's clock, which is the company's. */
export const readTimezone = async (ctx) => ctx.company.timezone;

/** Today on a person's own clock. */
export const readToday = async (ctx, employee) => localDate(await readTimezone(ctx, employee), ctx.now);
