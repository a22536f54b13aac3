import Account from '../../screens/Account/Account';
import ChangePassword from '../../screens/Account/ChangePassword';
import NotFound from '../../screens/Account/NotFound';
import Activate from '../../screens/Auth/Activate';
import SignIn from '../../screens/Auth/SignIn';

export default {
  screens: [
    {
      name: 'SignIn',
      path: 'sign-in',
      title: 'Sign in',
      access: 'signedOut',
      component: SignIn,
      options: { headerShown: false },
    },
    {
      name: 'Activate',
      path: 'activate',
      title: 'Activate your account',
      access: 'public',
      component: Activate,
    },
    {
      name: 'ForgotPassword',
      path: 'forgot-password',
      title: 'Forgot password',
      access: 'signedOut',
      load: () => import('../../screens/Auth/ForgotPassword'),
    },
    {
      name: 'Setup',
      path: 'setup',
      title: 'Create your company',
      access: 'public',
      load: () => import('../../screens/Auth/Setup'),
    },
    {
      name: 'Privacy',
      path: 'privacy',
      title: 'Privacy',
      access: 'public',
      load: () => import('../../screens/Account/Privacy'),
    },
    { name: 'NotFound', path: 'not-found', title: 'Not found', access: 'documentsOnly', component: NotFound },
    {
      name: 'Account',
      path: 'account',
      title: 'Account',
      access: 'documentsOnly',
      parent: 'Me',
      component: Account,
    },
    {
      name: 'ChangePassword',
      path: 'account/password',
      title: 'Change password',
      access: 'documentsOnly',
      parent: 'Account',
      component: ChangePassword,
    },
    {
      name: 'AdminConsole',
      path: 'admin',
      title: 'Admin console',
      access: 'console',
      parent: 'Me',
      load: () => import('../../screens/Admin/AdminConsole'),
    },
    {
      name: 'Settings',
      path: 'admin/settings',
      title: 'Settings',
      access: 'admin',
      load: () => import('../../screens/Admin/Settings'),
    },
    {
      name: 'ErrorReports',
      path: 'admin/error-reports',
      title: 'Error reports',
      access: 'admin',
      load: () => import('../../screens/Admin/ErrorReports'),
    },
  ],
  adminSections: [
    {
      title: 'Settings',
      description: 'Company, working week, clocking, retention and space',
      icon: 'settings-outline',
      group: 'Company',
      screen: 'Settings',
    },
    {
      title: 'Error reports',
      description: 'Where the app has failed, with nothing personal',
      icon: 'bug-outline',
      group: 'Company',
      screen: 'ErrorReports',
    },
  ],
  menu: [
    {
      title: 'Admin console',
      description: 'Set up and run your company',
      icon: 'options-outline',
      screen: 'AdminConsole',
      rail: true,
    },
    {
      title: 'Account',
      description: 'Password, theme, privacy and sign-out',
      icon: 'person-circle-outline',
      screen: 'Account',
    },
  ],
};
