import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { LIMITS } from '../../../core/common/limits';
import baseQuery from './baseQuery';

/** Features add their endpoints with `api.enhanceEndpoints({ addTagTypes }).injectEndpoints(…)`. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Session', 'Home', 'Approvals', 'Employees', 'Leave', 'Claims', 'Attendance', 'Profile'],
  // What was last seen is shown at once, offline too, and is refreshed behind it.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) => (action.type === REHYDRATE ? action.payload?.api : undefined),
  endpoints: () => ({}),
});

/**
 * The endpoint of an `{items, nextCursor}` list, whose hook is `use…InfiniteQuery(params)`. `url` is a path,
 * or a function from the hook's argument to `{url, params}`; `options` are RTK Query's, such as `providesTags`.
 */
export function pagedList(build, url, options) {
  return build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
    query: ({ queryArg, pageParam }) => {
      const request = typeof url === 'function' ? url(queryArg) : { url, params: queryArg };
      return { ...request, params: { ...request.params, cursor: pageParam || undefined } };
    },
    ...options,
  });
}

/** An endpoint whose answer is every item of a paged list, for screens that sort or count them. */
export const wholeList = (build, url, { arrange = (items) => items, ...options }) =>
  build.query({
    async queryFn(params, _api, _options, ask) {
      const items = [];
      let cursor;
      do {
        const { data, error } = await ask({ url, params: { ...params, cursor, limit: LIMITS.pageSize } });
        if (error) return { error };
        items.push(...data.items);
        cursor = data.nextCursor;
      } while (cursor);
      return { data: arrange(items) };
    },
    ...options,
  });

/** The `query` of a write. Its argument holds the path's `id`, any `idempotencyKey`, and the body's fields. */
export const sending =
  (method, path, params = undefined) =>
  ({ id, idempotencyKey, ...body }) => ({
    url: path.replace(':id', id),
    method,
    params,
    body,
    idempotencyKey,
  });

/** Options for an answer that is never written to the device, and is dropped when its screen closes. */
export const NOT_KEPT = { keepUnusedDataFor: 0, extraOptions: { memoryOnly: true } };
