const SECTIONS = [
  { title: 'Departments', description: 'Teams and their heads', icon: 'git-network-outline' },
  { title: 'Regions', description: 'Places with their own clock and holidays', icon: 'earth-outline' },
  { title: 'Schedules', description: 'Working weeks and shift cycles', icon: 'repeat-outline' },
  { title: 'Roster', description: 'Who works when, week by week', icon: 'grid-outline' },
];

export default {
  screens: [
    {
      name: 'Departments',
      path: 'admin/departments',
      title: 'Departments',
      access: 'admin',
      load: () => import('../../screens/Terms/Departments'),
    },
    {
      name: 'Regions',
      path: 'admin/regions',
      title: 'Regions',
      access: 'admin',
      load: () => import('../../screens/Terms/Regions'),
    },
    {
      name: 'Schedules',
      path: 'admin/schedules',
      title: 'Schedules',
      access: 'admin',
      load: () => import('../../screens/Terms/Schedules'),
    },
    {
      name: 'ScheduleForm',
      path: 'admin/schedules/form',
      title: 'New schedule',
      access: 'admin',
      parent: 'Schedules',
      load: () => import('../../screens/Terms/ScheduleForm'),
    },
    {
      name: 'Roster',
      path: 'attendance/roster',
      title: 'Roster',
      access: 'approver',
      parent: 'Attendance',
      load: () => import('../../screens/Terms/Roster'),
    },
  ],
  adminSections: SECTIONS.map((section) => ({ ...section, group: 'Organisation', screen: section.title })),
};
