import ClockSync from '../../components/Attendance/ClockSync';
import Attendance from '../../screens/Attendance/Attendance';
import TimeCorrectionForm from '../../screens/Attendance/TimeCorrectionForm';
import Timesheet from '../../screens/Attendance/Timesheet';

export default {
  tab: { name: 'Attendance', path: 'attendance', title: 'Attendance', icon: 'time', component: Attendance },
  background: { name: 'ClockSync', access: 'documentsOnly', component: ClockSync },
  screens: [
    { name: 'Timesheet', path: 'attendance/timesheet', title: 'Timesheet', component: Timesheet },
    {
      name: 'ClockHistory',
      path: 'attendance/history',
      title: 'Clock history',
      load: () => import('../../screens/Attendance/ClockHistory'),
    },
    {
      name: 'TimeCorrectionForm',
      path: 'attendance/correct',
      title: 'Time correction',
      component: TimeCorrectionForm,
    },
    {
      name: 'TimeCorrections',
      path: 'attendance/corrections',
      title: 'Your corrections',
      parent: 'Timesheet',
      load: () => import('../../screens/Attendance/TimeCorrections'),
    },
    {
      name: 'TimeCorrection',
      path: 'attendance/corrections/:id',
      title: 'Time correction',
      parent: 'Timesheet',
      load: () => import('../../screens/Attendance/TimeCorrection'),
    },
    {
      name: 'TeamAttendance',
      path: 'attendance/team',
      title: 'Team attendance',
      access: 'approver',
      load: () => import('../../screens/Attendance/TeamAttendance'),
    },
    {
      name: 'PayrollHours',
      path: 'admin/hours',
      title: 'Hours export',
      access: 'payroll',
      load: () => import('../../screens/Attendance/PayrollHours'),
    },
    {
      name: 'Sites',
      path: 'admin/sites',
      title: 'Sites',
      access: 'admin',
      load: () => import('../../screens/Attendance/Sites'),
    },
    {
      name: 'SiteForm',
      path: 'admin/sites/edit',
      title: 'Site',
      access: 'admin',
      parent: 'Sites',
      load: () => import('../../screens/Attendance/SiteForm'),
    },
  ],
  adminSections: [
    {
      title: 'Sites',
      description: 'Where people clock in: a pin and a radius',
      icon: 'location-outline',
      group: 'Attendance',
      screen: 'Sites',
    },
    {
      title: 'Team attendance',
      description: 'Who is in, flagged events and hours for payroll',
      icon: 'time-outline',
      group: 'Attendance',
      screen: 'TeamAttendance',
    },
    {
      title: 'Hours export',
      description: 'Everyone’s hours for any range of dates',
      icon: 'download-outline',
      group: 'Attendance',
      screen: 'PayrollHours',
    },
  ],
};
