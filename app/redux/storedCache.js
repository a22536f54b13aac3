import { createTransform } from 'redux-persist';
import { isMemoryOnly } from '../services/api/baseQuery';

// Android reads at most 2 MB an entry, and a character can take three bytes.
export const MAX_STORED_CHARACTERS = 500_000;

const firstPageOnly = (data) =>
  data?.pageParams ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** The part of RTK Query's state that is worth storing: the newest answers that fit, and no failures. */
export function trimCache({ queries }) {
  const answered = Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined && !isMemoryOnly(entry.endpointName))
    .sort(([, a], [, b]) => b.fulfilledTimeStamp - a.fulfilledTimeStamp);

  const kept = {};
  let room = MAX_STORED_CHARACTERS;
  for (const [key, { error, direction, data, ...entry }] of answered) {
    const stored = { ...entry, status: 'fulfilled', data: firstPageOnly(data) };
    const size = key.length + JSON.stringify(stored).length;
    if (size > room) continue;
    kept[key] = stored;
    room -= size;
  }
  return { queries: kept, mutations: {}, provided: { tags: {}, keys: {} } };
}

export const storedCache = createTransform(trimCache, null, { whitelist: ['api'] });
