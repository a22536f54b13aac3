// A company's set-up is read by most requests and changed by few, so each process keeps what it has read.
// A write that changes it stores a new revision, which every request reads along with its session.
import { LRUCache } from 'lru-cache';
import { prepared } from './prepared.js';

const MOST_COMPANIES = 1000;

/** Makes the function that answers what is known of a company's set-up at one revision. */
export function createSetups() {
  const setups = new LRUCache({ max: MOST_COMPANIES });
  return (companyId, revision) => {
    if (setups.get(companyId)?.revision !== revision) setups.set(companyId, { revision, known: new Map() });
    return setups.get(companyId).known;
  };
}

function freeze(value) {
  if (typeof value === 'object' && value !== null) Object.values(value).forEach(freeze);
  return Object.freeze(value);
}

/**
 * Keeps what `read(ctx, key)` finds, frozen, until the set-up changes. It may depend on nothing but
 * its key and what setupTables.js lists.
 */
export function fromSetup(read) {
  return async (ctx, key) => {
    if (!ctx.setup || ctx.changedSetup) return read(ctx, key);
    const known = ctx.setup.get(read) ?? ctx.setup.set(read, new Map()).get(read);
    if (known.has(key)) return known.get(key);
    const found = await read(ctx, key);
    if (found !== undefined) known.set(key, freeze(found));
    return found;
  };
}

const saveRevision = prepared((db, p) =>
  db
    .insertInto('setupRevisions')
    .values({ companyId: p.companyId, revision: p.revision })
    .onConflict((clash) => clash.column('companyId').doUpdateSet({ revision: p.revision })),
);

/** The revision is an id and not a count, so that one which was rolled back is never met again. */
export async function reviseSetup(ctx) {
  if (ctx.changedSetup) await saveRevision(ctx, { companyId: ctx.company.id, revision: ctx.newId() });
}
