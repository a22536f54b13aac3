export default {
  screens: [
    {
      name: 'Periods',
      path: 'admin/periods',
      title: 'Payroll periods',
      access: 'payroll',
      load: () => import('../../screens/Periods/Periods'),
    },
    {
      name: 'ClosePeriod',
      path: 'admin/periods/close',
      title: 'Close a period',
      access: 'payroll',
      parent: 'Periods',
      load: () => import('../../screens/Periods/ClosePeriod'),
    },
    {
      name: 'Period',
      path: 'admin/periods/:id',
      title: 'Payroll period',
      access: 'payroll',
      parent: 'Periods',
      load: () => import('../../screens/Periods/Period'),
    },
  ],
  adminSections: [
    {
      title: 'Payroll periods',
      description: 'Close a month’s hours and leave for payroll',
      icon: 'lock-closed-outline',
      group: 'Pay',
      screen: 'Periods',
    },
  ],
};
