import { api, pagedList } from './api';

export const { useSearchPeopleInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    searchPeople: pagedList(build, '/people', {
      providesTags: ['Employees'],
      keepUnusedDataFor: 0,
      extraOptions: { memoryOnly: true },
    }),
  }),
});
