/** The `lock` of a write that touches only the caller's own records. */
export const lockCaller = (ctx) => ctx.caller.id;

/**
 * A write holds its whole company, or shares the company and holds one person. That id can come unchecked
 * from a request, so it is marked: it must never name a company's lock.
 */
export const lockFor = (companyId = 'companies', personId = null) =>
  personId ? { shared: companyId, exclusive: `${companyId} ${personId}` } : { exclusive: companyId };

/** Migrations and restores take as long as they need, and are waited for. */
export const SCHEMA_LOCK = { exclusive: 'migrations', unhurried: true };
