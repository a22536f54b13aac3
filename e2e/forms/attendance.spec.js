import { HEAD_OFFICE } from '../../sample/attendance.js';
import { listed, testForms } from '../support/forms.js';

testForms({
  'time correction': ({ employee }) => ({
    as: employee,
    path: 'attendance/correct',
    type: { Day: '2027-01-29', Started: '09:00', Ended: '17:00', Reason: 'Flat battery' },
    submit: 'Send for approval',
    stored: listed(employee, '/time-corrections'),
    is: [{ minutes: 480 }],
  }),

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
