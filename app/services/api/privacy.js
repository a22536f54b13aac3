import { api, sending } from './api';
import { TOUCHED_BY_STAFF_CHANGES } from './people';

export const { useDataLinkMutation, useSpaceUsedQuery, useEraseLeaverMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, so that it is neither stored nor repeated: each link is audited.
    dataLink: build.mutation({
      query: (employeeId) => (employeeId ? `/employees/${employeeId}/data/link` : '/me/data/link'),
    }),
    spaceUsed: build.query({ query: () => '/settings/space' }),
    eraseLeaver: build.mutation({
      query: sending('POST', '/employees/:id/erase'),
      invalidatesTags: TOUCHED_BY_STAFF_CHANGES,
    }),
  }),
});
