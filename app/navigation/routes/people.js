const underEmployees = { access: 'admin', parent: 'Employees' };

export default {
  screens: [
    {
      name: 'Employees',
      path: 'admin/employees',
      title: 'Employees',
      access: 'admin',
      load: () => import('../../screens/People/Employees'),
    },
    {
      name: 'EmployeeForm',
      path: 'admin/employees/form',
      title: 'New employee',
      ...underEmployees,
      load: () => import('../../screens/People/EmployeeForm'),
    },
    {
      name: 'StaffImport',
      path: 'admin/employees/import',
      title: 'Import staff',
      ...underEmployees,
      load: () => import('../../screens/People/StaffImport'),
    },
    {
      name: 'Invites',
      path: 'admin/employees/invites',
      title: 'Invite staff',
      ...underEmployees,
      load: () => import('../../screens/People/Invites'),
    },
    {
      name: 'Employee',
      path: 'admin/employees/:id',
      title: 'Employee',
      ...underEmployees,
      load: () => import('../../screens/People/Employee'),
    },
    {
      name: 'LeaverReview',
      path: 'admin/employees/:id/leaving',
      title: 'End employment',
      ...underEmployees,
      load: () => import('../../screens/People/LeaverReview'),
    },
  ],
  adminSections: [
    {
      title: 'Employees',
      description: 'Records, roles, approvers and leavers',
      icon: 'people-outline',
      group: 'People',
      screen: 'Employees',
    },
    {
      title: 'Import staff',
      description: 'Add or update many people from a spreadsheet, or export them',
      icon: 'cloud-upload-outline',
      group: 'People',
      screen: 'StaffImport',
    },
    {
      title: 'Invite staff',
      description: 'One-time codes for everyone, as a file or printed slips',
      icon: 'mail-open-outline',
      group: 'People',
      screen: 'Invites',
    },
  ],
};
