import { api, NOT_KEPT, pagedList, sending } from './api';

const READ = { invalidatesTags: ['Notices', 'Home'] };

export const {
  useNoticesInfiniteQuery,
  useOpenNoticeQuery,
  useReadNoticeMutation,
  useReadNoticesThroughMutation,
  usePendingItemsInfiniteQuery,
  useMailPreferencesQuery,
  useSaveMailPreferencesMutation,
  useMailStatusQuery,
  useSendTestMailMutation,
  useRemindOfDocumentsMutation,
  useCalendarFeedsQuery,
  useCreateCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Notices', 'Mail', 'Feeds'] }).injectEndpoints({
  endpoints: (build) => ({
    notices: pagedList(build, '/notifications', { providesTags: ['Notices'] }),
    readNotice: build.mutation({ query: sending('POST', '/notifications/:id/read'), ...READ }),
    // A query, so that a mail's link has the loading, failed and reconnecting states of any screen.
    openNotice: build.query({ query: sending('POST', '/notifications/:id/read'), ...NOT_KEPT }),
    readNoticesThrough: build.mutation({
      query: sending('POST', '/notifications/:id/read-through'),
      ...READ,
    }),
    pendingItems: pagedList(build, '/pending-items', { providesTags: ['Home'] }),
    mailPreferences: build.query({ query: () => '/mail-preferences', providesTags: ['Mail'] }),
    saveMailPreferences: build.mutation({
      query: sending('PUT', '/mail-preferences'),
      invalidatesTags: ['Mail'],
    }),
    mailStatus: build.query({ query: () => '/mail', providesTags: ['Mail'], ...NOT_KEPT }),
    sendTestMail: build.mutation({ query: sending('POST', '/mail/test'), invalidatesTags: ['Mail'] }),
    remindOfDocuments: build.mutation({ query: sending('POST', '/pay-deliveries/reminders') }),
    calendarFeeds: build.query({ query: () => '/calendar-feeds', providesTags: ['Feeds'] }),
    createCalendarFeed: build.mutation({
      query: sending('POST', '/calendar-feeds'),
      invalidatesTags: ['Feeds'],
    }),
    revokeCalendarFeed: build.mutation({
      query: sending('DELETE', '/calendar-feeds/:id'),
      invalidatesTags: ['Feeds'],
    }),
  }),
});
