import { api } from './api';

export const { useHomeQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    home: build.query({ query: () => '/home', providesTags: ['Home'] }),
  }),
});
