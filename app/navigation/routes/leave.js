import LeaveDetail from '../../screens/Leave/LeaveDetail';
import LeaveForm from '../../screens/Leave/LeaveForm';
import LeaveList from '../../screens/Leave/LeaveList';
import LeaveRequests from '../../screens/Leave/LeaveRequests';
import LeaveStatement from '../../screens/Leave/LeaveStatement';

const adminScreens = [
  {
    name: 'LeaveTypes',
    path: 'admin/leave-types',
    title: 'Leave types',
    load: () => import('../../screens/Leave/LeaveTypes'),
  },
  {
    name: 'LeaveTypeForm',
    path: 'admin/leave-types/edit',
    title: 'Leave type',
    parent: 'LeaveTypes',
    load: () => import('../../screens/Leave/LeaveTypeForm'),
  },
  {
    name: 'LeaveStarters',
    path: 'admin/leave-types/starters',
    title: 'Ready-made leave types',
    parent: 'LeaveTypes',
    load: () => import('../../screens/Leave/LeaveStarters'),
  },
  {
    name: 'LeaveOpenings',
    path: 'admin/starting-balances',
    title: 'Starting balances',
    load: () => import('../../screens/Leave/LeaveOpenings'),
  },
  {
    name: 'Entitlements',
    path: 'admin/entitlements',
    title: 'Entitlements',
    load: () => import('../../screens/Leave/Entitlements'),
  },
  {
    name: 'EmployeeLeave',
    path: 'admin/entitlements/:employeeId',
    title: 'Leave',
    parent: 'Entitlements',
    load: () => import('../../screens/Leave/EmployeeLeave'),
  },
  {
    name: 'RecordLeave',
    path: 'admin/entitlements/:employeeId/record',
    title: 'Record leave',
    parent: 'Entitlements',
    load: () => import('../../screens/Leave/RecordLeave'),
  },
  {
    name: 'YearEnd',
    path: 'admin/year-end',
    title: 'Year end',
    load: () => import('../../screens/Leave/YearEnd'),
  },
  {
    name: 'Holidays',
    path: 'admin/holidays',
    title: 'Holidays',
    load: () => import('../../screens/Leave/Holidays'),
  },
  {
    name: 'PublicHolidays',
    path: 'admin/holidays/public',
    title: 'Load public holidays',
    parent: 'Holidays',
    load: () => import('../../screens/Leave/PublicHolidays'),
  },
  {
    name: 'LeaveRecount',
    path: 'admin/leave-recount',
    title: 'Recount leave',
    parent: 'Holidays',
    load: () => import('../../screens/Leave/LeaveRecount'),
  },
  {
    name: 'LeaveExports',
    path: 'admin/leave-exports',
    title: 'Leave exports',
    load: () => import('../../screens/Leave/LeaveExports'),
  },
];

const section = (screen, icon, description) => {
  const { title } = adminScreens.find(({ name }) => name === screen);
  return { title, description, icon, group: 'Leave', screen };
};

export default {
  tab: { name: 'Leave', path: 'leave', title: 'Leave', icon: 'calendar', component: LeaveList },
  screens: [
    { name: 'LeaveForm', path: 'leave/apply', title: 'Apply for leave', component: LeaveForm },
    { name: 'LeaveRequests', path: 'leave/requests', title: 'Leave requests', component: LeaveRequests },
    { name: 'LeaveDetail', path: 'leave/requests/:id', title: 'Leave request', component: LeaveDetail },
    {
      name: 'LeaveStatement',
      path: 'leave/balances/:leaveTypeId',
      title: 'Balance',
      component: LeaveStatement,
    },
    {
      name: 'WhoIsAway',
      path: 'leave/team',
      title: 'Who is away',
      load: () => import('../../screens/Leave/WhoIsAway'),
    },
    {
      name: 'DaysInLieu',
      path: 'leave/in-lieu',
      title: 'Days in lieu',
      load: () => import('../../screens/Leave/DaysInLieu'),
    },
    {
      name: 'CreditDetail',
      path: 'leave/in-lieu/:id',
      title: 'Days in lieu',
      parent: 'DaysInLieu',
      load: () => import('../../screens/Leave/CreditDetail'),
    },
    {
      name: 'RecordForMany',
      path: 'leave/record',
      title: 'Record leave for others',
      access: 'approver',
      load: () => import('../../screens/Leave/RecordForMany'),
    },
    ...adminScreens.map((screen) => ({ ...screen, access: 'admin' })),
  ],
  adminSections: [
    section('LeaveTypes', 'pricetags-outline', 'How each kind of leave is earned and taken'),
    section('Entitlements', 'grid-outline', "Everyone's days and leave, year by year"),
    section('LeaveOpenings', 'flag-outline', 'Leave that was taken before you started here'),
    section('Holidays', 'sunny-outline', 'Days off that leave does not count'),
    section('YearEnd', 'arrow-redo-outline', 'What each person carries over or loses'),
    section('LeaveExports', 'download-outline', 'Balances and leave taken, for Excel'),
  ],
};
