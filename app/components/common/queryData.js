// RTK Query's `data` keeps the last arguments' answer, which must not pass for this one's when it fails.
// Nor is a record shown any longer once the server says that it is gone or closed to this person.
export function shownData({ data, currentData, isError, error }) {
  if (!isError) return data;
  return [403, 404].includes(error.status) ? undefined : currentData;
}

// The rows of an infinite query, of one `{items}` page, or of a plain array.
export const itemsOf = (data) => data?.pages?.flatMap((page) => page.items) ?? data?.items ?? data ?? [];
