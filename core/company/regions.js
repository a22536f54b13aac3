import { effectiveFromOf } from './calendarChanges.js';
import { presentDateOf, requireTimezone } from './clock.js';
import { regions } from './groups.js';
import { changeTerms, termsOn } from './rules/terms.js';

export const describeRegion = (ctx, region) => ({
  ...region,
  ...termsOn(region.terms, presentDateOf(region.terms, ctx.now)),
});

export async function createRegion(ctx, { timezone, ...fields }) {
  requireTimezone(timezone);
  return describeRegion(ctx, await regions.create(ctx, { ...fields, terms: [{ from: null, timezone }] }));
}

export async function updateRegion(ctx, id, { timezone, effectiveFrom, ...fields }) {
  const before = await regions.require(ctx, id);
  let { terms } = before;
  if (timezone) {
    requireTimezone(timezone);
    const from = await effectiveFromOf(ctx, { effectiveFrom }, presentDateOf(terms, ctx.now));
    terms = changeTerms(terms, { timezone }, from);
  }
  return describeRegion(ctx, await regions.update(ctx, before, { ...fields, terms }));
}
