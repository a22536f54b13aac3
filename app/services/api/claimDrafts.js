import { api, sending } from './api';
import client from './client';

const byKey = (draftKey) => `/claims/drafts/${encodeURIComponent(draftKey)}`;

const draftsApi = api.injectEndpoints({
  endpoints: (build) => ({
    claimDraft: build.query({ query: byKey }),
    saveClaimDraft: build.mutation({
      query: ({ draftKey, body }) => ({
        url: byKey(draftKey),
        method: 'PUT',
        // Axios would copy an object without its "constructor" and "prototype", which can be fields' keys.
        body: JSON.stringify(body),
        headers: { 'Content-Type': 'application/json' },
      }),
      invalidatesTags: ['Claims'],
    }),
    deleteClaimDraft: build.mutation({
      query: (id) => ({ url: `/claims/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Claims'],
    }),
    submitClaim: build.mutation({
      query: sending('POST', '/claims/:id/submit'),
      invalidatesTags: ['Claims', 'Home', 'Approvals'],
    }),
  }),
});

export const {
  useClaimDraftQuery,
  useSaveClaimDraftMutation,
  useDeleteClaimDraftMutation,
  useSubmitClaimMutation,
} = draftsApi;

/** The claim that has this key now, in whatever status, or null. It never comes from the cache. */
export const fetchClaimByKey = async (draftKey) => (await client.get(byKey(draftKey))).data.claim;
