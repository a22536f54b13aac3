import { api, pagedList } from './api';
import client from './client';

// What admins see names files and people by the thousand, and none of it is needed offline.
const ADMIN_DATA = { keepUnusedDataFor: 0, extraOptions: { memoryOnly: true }, providesTags: ['PayAdmin'] };
const AFTER_PUBLISHING = ['Pay', 'PayAdmin', 'Home'];
const WITHOUT_ENTRIES = { entries: false };

const inBatch =
  (list) =>
  ({ id, ...params }) => ({ url: `/pay-batches/${id}/${list}`, params });

const batchAction = (build, action, invalidatesTags = ['PayAdmin']) =>
  build.mutation({
    query: ({ id, ...body }) => ({
      url: `/pay-batches/${id}/${action}`,
      method: 'POST',
      params: WITHOUT_ENTRIES,
      body,
    }),
    invalidatesTags,
  });

const creation = (build, url, invalidatesTags) =>
  build.mutation({
    query: ({ idempotencyKey, ...body }) => ({ url, method: 'POST', body, idempotencyKey }),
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
      keepUnusedDataFor: 0,
      extraOptions: { memoryOnly: true },
    }),
    payConsent: build.query({ query: () => '/pay-consent', providesTags: ['PayConsent'] }),
    setPayConsent: build.mutation({
      query: (body) => ({ url: '/pay-consent', method: 'PUT', body }),
      invalidatesTags: ['PayConsent'],
    }),

    checkPayDocument: build.query({
      query: (body) => ({ url: '/pay-documents', method: 'POST', params: { dryRun: true }, body }),
      ...ADMIN_DATA,
      providesTags: [],
    }),
    publishPayDocument: creation(build, '/pay-documents', AFTER_PUBLISHING),
    withdrawPayDocument: build.mutation({
      query: ({ id, ...body }) => ({ url: `/pay-documents/${id}/withdraw`, method: 'POST', body }),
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
