import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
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
