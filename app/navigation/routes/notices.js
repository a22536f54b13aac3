export default {
  screens: [
    {
      name: 'Inbox',
      path: 'inbox',
      title: 'Inbox',
      access: 'documentsOnly',
      load: () => import('../../screens/Notices/Inbox'),
    },
    {
      name: 'OpenNotice',
      path: 'inbox/:id',
      title: 'Notice',
      access: 'documentsOnly',
      load: () => import('../../screens/Notices/OpenNotice'),
    },
    {
      name: 'PendingItems',
      path: 'pending',
      title: 'Your pending requests',
      load: () => import('../../screens/Notices/PendingItems'),
    },
    {
      name: 'CalendarFeeds',
      path: 'calendar-feeds',
      title: 'Calendar feeds',
      parent: 'Me',
      load: () => import('../../screens/Notices/CalendarFeeds'),
    },
    {
      name: 'MailSettings',
      path: 'admin/mail',
      title: 'Mail',
      access: 'admin',
      load: () => import('../../screens/Notices/MailSettings'),
    },
  ],
  adminSections: [
    {
      title: 'Mail',
      description: 'Send a test, and see what was not delivered',
      icon: 'mail-outline',
      group: 'Company',
      screen: 'MailSettings',
    },
  ],
  menu: [
    {
      title: 'Inbox',
      description: 'What you were told, and whether by mail too',
      icon: 'notifications-outline',
      screen: 'Inbox',
    },
    {
      title: 'Calendar feeds',
      description: 'See who is away in your own calendar app',
      icon: 'calendar-outline',
      screen: 'CalendarFeeds',
    },
  ],
};
