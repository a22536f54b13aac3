import useApprovalsWaiting from '../../hooks/approvals/useApprovalsWaiting';
import useLayout from '../../hooks/useLayout';
import Me from '../../screens/Profile/Me';

// On a phone the queue is reached through this tab. The desktop rail has a row for it.
function useBadge() {
  const waiting = useApprovalsWaiting();
  return useLayout().isWide ? 0 : waiting;
}

export default {
  tab: { name: 'Me', path: 'me', title: 'Me', icon: 'person', component: Me, useBadge },
  screens: [
    {
      name: 'ProfileChangeForm',
      path: 'me/edit/:section',
      title: 'Ask for a change',
      load: () => import('../../screens/Profile/ProfileChangeForm'),
    },
    {
      name: 'ProfileChanges',
      path: 'me/requests',
      title: 'Change requests',
      load: () => import('../../screens/Profile/ProfileChanges'),
    },
    {
      name: 'ProfileChangeDetail',
      path: 'me/requests/:id',
      title: 'Change request',
      parent: 'ProfileChanges',
      load: () => import('../../screens/Profile/ProfileChangeDetail'),
    },
  ],
  menu: [
    {
      title: 'Change requests',
      description: 'What you asked for, and the answers',
      icon: 'time-outline',
      screen: 'ProfileChanges',
    },
  ],
};
