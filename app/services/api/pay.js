import { api, NOT_KEPT, pagedList, sending } from './api';
import client from './client';

// What admins see names files and people by the thousand, and none of it is needed offline.
const ADMIN_DATA = { ...NOT_KEPT, providesTags: ['PayAdmin'] };
const AFTER_PUBLISHING = ['Pay', 'PayAdmin', 'Home'];
const WITHOUT_ENTRIES = { entries: false };

const inBatch =
  (list) =>
  ({ id, ...params }) => ({ url: `/pay-batches/${id}/${list}`, params });

const batchAction = (build, action, invalidatesTags = ['PayAdmin']) =>
  build.mutation({
    query: sending('POST', `/pay-batches/:id/${action}`, WITHOUT_ENTRIES),
    invalidatesTags,
  });

const creation = (build, url, invalidatesTags) =>
  build.mutation({
    query: sending('POST', url),
    invalidatesTags,
  });

export const {
  usePayDocumentsInfiniteQuery,
  usePayDocumentQuery,
  usePayConsentQuery,
  useSetPayConsentMutation,
  useCheckPayDocumentQuery,
  usePublishPayDocumentMutation,
  useWithdrawPayDocumentMutation,
  usePayBatchesInfiniteQuery,
  usePayBatchQuery,
  usePayEntriesInfiniteQuery,
  usePayMissingInfiniteQuery,
  usePayBatchDocumentsInfiniteQuery,
  useStartPayBatchMutation,
  useChangePayEntryMutation,
  useAcceptPaySuggestionsMutation,
  useRereadPayBatchMutation,
  usePublishPayBatchMutation,
  useWithdrawPayBatchMutation,
  useDiscardPayBatchMutation,
  usePayDeliveriesInfiniteQuery,
  usePayDeliveryCountsQuery,
} = api.enhanceEndpoints({ addTagTypes: ['Pay', 'PayAdmin', 'PayConsent'] }).injectEndpoints({
  endpoints: (build) => ({
    payDocuments: pagedList(build, '/pay-documents', { providesTags: ['Pay'] }),
    payDocument: build.query({
      query: (id) => `/pay-documents/${id}`,
      ...NOT_KEPT,
    }),
    payConsent: build.query({ query: () => '/pay-consent', providesTags: ['PayConsent'] }),
    setPayConsent: build.mutation({
      query: sending('PUT', '/pay-consent'),
      invalidatesTags: ['PayConsent'],
    }),

    checkPayDocument: build.query({
      query: (body) => ({ url: '/pay-documents', method: 'POST', params: { dryRun: true }, body }),
      ...ADMIN_DATA,
      providesTags: [],
    }),
    publishPayDocument: creation(build, '/pay-documents', AFTER_PUBLISHING),
    withdrawPayDocument: build.mutation({
      query: sending('POST', '/pay-documents/:id/withdraw'),
      invalidatesTags: AFTER_PUBLISHING,
    }),

    payBatches: pagedList(build, '/pay-batches', ADMIN_DATA),
    payBatch: build.query({
      query: (id) => ({ url: `/pay-batches/${id}`, params: WITHOUT_ENTRIES }),
      ...ADMIN_DATA,
    }),
    payEntries: pagedList(build, inBatch('entries'), ADMIN_DATA),
    payMissing: pagedList(build, inBatch('missing'), ADMIN_DATA),
    payBatchDocuments: pagedList(build, inBatch('documents'), ADMIN_DATA),
    startPayBatch: creation(build, '/pay-batches', ['PayAdmin']),
    changePayEntry: build.mutation({
      query: ({ id, entryId, ...body }) => ({
        url: `/pay-batches/${id}/entries/${entryId}`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: ['PayAdmin'],
    }),
    acceptPaySuggestions: batchAction(build, 'accept-suggestions'),
    rereadPayBatch: batchAction(build, 'reread'),
    publishPayBatch: batchAction(build, 'publish', AFTER_PUBLISHING),
    withdrawPayBatch: batchAction(build, 'withdraw', AFTER_PUBLISHING),
    discardPayBatch: build.mutation({ query: (id) => ({ url: `/pay-batches/${id}`, method: 'DELETE' }) }),

    payDeliveries: pagedList(build, '/pay-deliveries', ADMIN_DATA),
    payDeliveryCounts: build.query({
      query: (params) => ({ url: '/pay-deliveries/counts', params }),
      ...ADMIN_DATA,
    }),
  }),
});

// Links bypass the cache: each lives a minute, and none may be stored.
const fetchLink = async (path) => (await client.get(`${path}/link`)).data;

export const fetchDocumentLink = (id) => fetchLink(`/pay-documents/${id}`);

export const fetchEntryLink = (batchId, entryId) => fetchLink(`/pay-batches/${batchId}/entries/${entryId}`);
