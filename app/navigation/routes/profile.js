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
    {
      name: 'ProfileEntryForm',
      path: 'admin/employees/:employeeId/profile/:section',
      title: 'Enter a change',
      access: 'admin',
      parent: 'Employees',
      load: () => import('../../screens/Profile/ProfileChangeForm'),
    },
    {
      name: 'ProfileSections',
      path: 'admin/profile-sections',
      title: 'Profile sections',
      access: 'admin',
      load: () => import('../../screens/Profile/ProfileSections'),
    },
    {
      name: 'SectionBuilder',
      path: 'admin/profile-sections/builder',
      title: 'Profile section',
      access: 'admin',
      parent: 'ProfileSections',
      load: () => import('../../screens/Profile/SectionBuilder'),
    },
    {
      name: 'Expiries',
      path: 'admin/expiring-dates',
      title: 'Expiring dates',
      access: 'admin',
      load: () => import('../../screens/Profile/Expiries'),
    },
    {
      name: 'ChangesExport',
      path: 'admin/profile-changes',
      title: 'Changes for payroll',
      access: 'payroll',
      load: () => import('../../screens/Profile/ChangesExport'),
    },
  ],
  adminSections: [
    {
      title: 'Profile sections',
      description: 'Bank account, work pass and other records',
      icon: 'albums-outline',
      group: 'People',
      screen: 'ProfileSections',
    },
    {
      title: 'Expiring dates',
      description: 'Passes and licences that run out within 60 days',
      icon: 'hourglass-outline',
      group: 'People',
      screen: 'Expiries',
    },
    {
      title: 'Changes for payroll',
      description: 'Export new bank details, names and addresses',
      icon: 'swap-horizontal-outline',
      group: 'Pay',
      screen: 'ChangesExport',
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
