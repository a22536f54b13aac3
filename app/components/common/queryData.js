// RTK Query's `data` lingers from the last arguments, and one record must never pass for another.
// Nor is a record shown once the server says that it is gone, or closed to this person.
export function shownData(query) {
  if ([403, 404].includes(query.error?.status)) return undefined;
  return 'currentData' in query ? query.currentData : query.data;
}

// The rows of an infinite query, of one `{items}` page, or of a plain array.
export const itemsOf = (data) => data?.pages?.flatMap((page) => page.items) ?? data?.items ?? data ?? [];
