import { HEAD_OFFICE } from '../../sample/attendance.js';
import { findInQueue } from '../../sample/company.js';
import { listed, pressing, testForms } from '../support/forms.js';

testForms({
  'time correction': ({ employee }) => ({
    as: employee,
    path: 'attendance/correct',
    type: { Day: '2027-01-29', Started: '09:00', Ended: '17:00', Reason: 'Flat battery' },
    submit: 'Send for approval',
    stored: listed(employee, '/time-corrections'),
    is: [{ minutes: 480 }],
  }),

  'approve other times': async ({ manager, employee }) => {
    const times = { date: '2027-01-29', inTime: '09:00', outTime: '19:00' };
    const correction = await employee.post('/time-corrections', { ...times, reason: 'Flat battery' });
    return {
      as: manager,
      path: `approvals/${(await findInQueue(manager, correction)).id}`,
      open: pressing('Approve other times'),
      type: { Ended: '17:00', Reason: 'By the gate log' },
      submit: 'Approve these times',
      stored: listed(employee, '/time-corrections'),
      is: [{ status: 'approved', minutes: 480 }],
    };
  },

  'edit a site': async ({ admin }) => {
    const { id } = await admin.post('/sites', HEAD_OFFICE);
    return {
      as: admin,
      path: `admin/sites/edit?id=${id}`,
      type: { Name: 'Quay' },
      submit: 'Save site',
      meanwhile: () => admin.patch(`/sites/${id}`, { selfieRequired: true }),
      stored: listed(admin, '/sites'),
      is: [{ name: 'Quay', selfieRequired: true }],
    };
  },
});
