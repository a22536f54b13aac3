import { api, NOT_KEPT, pagedList, sending } from './api';
import client from './client';

// What admins see names files and people by the thousand, and none of it is needed offline.
const ADMIN_DATA = { ...NOT_KEPT, providesTags: ['PayAdmin'] };
const AFTER_PUBLISHING = ['Pay', 'PayAdmin', 'Home'];
const WITHOUT_ENTRIES = { entries: false };

const inBatch =
  (list) =>
  ({ id, ...params }) => ({ url: `/pay-batches/${id}/${list}`, params });

const entryPath = ({ id, entryId }) => `/pay-batches/${id}/entries/${entryId}`;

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
  usePayHoldQuery,
  usePayConsentQuery,
  useSetPayConsentMutation,
  useCheckPayDocumentQuery,
  usePublishPayDocumentMutation,
  usePayWithdrawalQuery,
  useWithdrawPayMutation,
  usePayBatchesInfiniteQuery,
  usePayBatchQuery,
  usePayEntriesInfiniteQuery,
  usePayEntryQuery,
  usePayEntryTextQuery,
  useTakePayPageOutMutation,
  usePayMissingInfiniteQuery,
  usePayBatchDocumentsInfiniteQuery,
  useStartPayBatchMutation,
  useChangePayEntryMutation,
  useAcceptPaySuggestionsMutation,
  useRereadPayBatchMutation,
  usePublishPayBatchMutation,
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
    payHold: build.query({ query: () => '/pay-hold', ...NOT_KEPT }),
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
    payWithdrawal: build.query({
      query: (path) => `${path}/withdrawal`,
      ...ADMIN_DATA,
      keepUnusedDataFor: 0,
    }),
    withdrawPay: build.mutation({
      query: ({ path, ...body }) => ({
        url: `${path}/withdraw`,
        method: 'POST',
        params: path.startsWith('/pay-batches') ? WITHOUT_ENTRIES : undefined,
        body,
      }),
      invalidatesTags: AFTER_PUBLISHING,
    }),

    payBatches: pagedList(build, '/pay-batches', ADMIN_DATA),
    payBatch: build.query({
      query: (id) => ({ url: `/pay-batches/${id}`, params: WITHOUT_ENTRIES }),
      ...ADMIN_DATA,
    }),
    payEntries: pagedList(build, inBatch('entries'), ADMIN_DATA),
    payEntry: build.query({
      query: ({ show, ...which }) => ({ url: entryPath(which), params: { show } }),
      ...ADMIN_DATA,
      keepUnusedDataFor: 0,
    }),
    payEntryText: build.query({ query: (which) => `${entryPath(which)}/text`, ...NOT_KEPT }),
    takePayPageOut: build.mutation({
      query: ({ page, ...which }) => ({
        url: `${entryPath(which)}/take-out`,
        method: 'POST',
        body: { page },
      }),
      invalidatesTags: ['PayAdmin'],
    }),
    payMissing: pagedList(build, inBatch('missing'), ADMIN_DATA),
    payBatchDocuments: pagedList(build, inBatch('documents'), ADMIN_DATA),
    startPayBatch: creation(build, '/pay-batches', ['PayAdmin']),
    changePayEntry: build.mutation({
      query: ({ id, entryId, ...body }) => ({
        url: entryPath({ id, entryId }),
        method: 'PUT',
        body,
      }),
      invalidatesTags: ['PayAdmin'],
    }),
    acceptPaySuggestions: build.mutation({
      query: ({ id, unchecked }) => ({
        url: `/pay-batches/${id}/accept-suggestions`,
        method: 'POST',
        params: { ...WITHOUT_ENTRIES, unchecked },
      }),
      invalidatesTags: ['PayAdmin'],
    }),
    rereadPayBatch: batchAction(build, 'reread'),
    publishPayBatch: batchAction(build, 'publish', AFTER_PUBLISHING),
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

export const fetchEntryLink = (id, entryId) => fetchLink(entryPath({ id, entryId }));
