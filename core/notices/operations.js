import { pageQuery, record } from '../common/fields.js';
import { periodQuery } from '../pay/schemas.js';
import { lockCaller } from '../runtime/locks.js';
import { remindOfDocuments } from './documentReminders.js';
import { createFeed, listFeeds, openFeed, revokeFeed } from './feeds.js';
import { listNotices, markReadThrough, readNotice } from './inbox.js';
import { readMailStatus, readPreferences, savePreferences, sendTest } from './mailSettings.js';
import { sendReminders } from './reminders.js';
import { feedSchema, preferencesSchema } from './schemas.js';

export { countUnread as homeSection } from './inbox.js';
export { listeners } from './listeners.js';

export const jobs = { sendReminders };

export const operations = [
  {
    method: 'GET',
    path: '/notifications',
    summary: "The caller's inbox, newest first",
    access: 'signedIn',
    query: pageQuery(),
    run: (ctx, { query }) => listNotices(ctx, query),
  },
  {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notice as read, and return it',
    action: 'notices_read',
    access: 'signedIn',
    lock: lockCaller,
    run(ctx, { params }) {
      // What someone has read is not for admins to follow in the audit log.
      ctx.unchanged();
      return readNotice(ctx, params.id);
    },
  },
  {
    method: 'POST',
    path: '/notifications/:id/read-through',
    summary: 'Mark a notice and all earlier ones as read',
    action: 'notices_read',
    access: 'signedIn',
    lock: lockCaller,
    async run(ctx, { params }) {
      ctx.unchanged();
      const notice = await readNotice(ctx, params.id);
      await markReadThrough(ctx, notice.id);
      return notice;
    },
  },
  {
    method: 'GET',
    path: '/mail-preferences',
    summary: 'Whether the caller is sent mail',
    access: 'signedIn',
    run: readPreferences,
  },
  {
    method: 'PUT',
    path: '/mail-preferences',
    summary: 'Turn all but security mail on or off for the caller',
    action: 'mail_preferences_changed',
    access: 'signedIn',
    body: preferencesSchema,
    lock: lockCaller,
    run: (ctx, { body }) => savePreferences(ctx, body),
  },
  {
    method: 'GET',
    path: '/mail',
    summary: "The mail that waits, the failures by cause, and the outcome of the caller's test",
    access: 'admin',
    run: readMailStatus,
  },
  {
    method: 'POST',
    path: '/mail/test',
    summary: 'Queue a test mail to the caller',
    action: 'mail_tested',
    access: 'admin',
    lock: lockCaller,
    run: sendTest,
  },
  {
    method: 'POST',
    path: '/pay-deliveries/reminders',
    feature: 'pay',
    summary: 'Remind those who have not opened their document of a period',
    action: 'document_reminders_sent',
    access: 'payroll',
    body: record(periodQuery.fields),
    run: (ctx, { body }) => remindOfDocuments(ctx, body),
  },
  {
    method: 'GET',
    path: '/calendar-feeds',
    summary: "The caller's calendar feeds, without their addresses",
    access: 'employee',
    run: listFeeds,
  },
  {
    method: 'POST',
    path: '/calendar-feeds',
    summary: 'Make a calendar feed with a secret address',
    action: 'feed_created',
    access: 'employee',
    status: 201,
    secrets: ['url'],
    body: feedSchema,
    lock: lockCaller,
    run: (ctx, { body }) => createFeed(ctx, body),
  },
  {
    method: 'DELETE',
    path: '/calendar-feeds/:id',
    summary: 'Revoke a calendar feed',
    action: 'feed_revoked',
    access: 'employee',
    lock: lockCaller,
    run: (ctx, { params }) => revokeFeed(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/calendars/:token/leave.ics',
    summary: 'A calendar feed, as iCalendar',
    access: 'anyone',
    rateLimit: 'feed',
    run: (ctx, { params }) => openFeed(ctx, params.token),
  },
].map((entry) => ({ feature: 'accounts', ...entry }));

export const auditActions = {
  notices_read: 'Read the inbox',
  mail_preferences_changed: ({ wantsMail }) => `Turned mail ${wantsMail ? 'on' : 'off'}`,
  mail_tested: 'Asked for a test mail',
  document_reminders_sent: 'Reminded people of unopened documents',
  feed_created: 'Made a calendar feed',
  feed_revoked: 'Revoked a calendar feed',
};
