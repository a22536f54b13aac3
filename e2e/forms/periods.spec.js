import { listed, pressing, testForms } from '../support/forms.js';

testForms({
  'close a period': ({ admin }) => ({
    as: admin,
    path: 'admin/periods/close',
    type: { 'Last day': '2027-01-25' },
    submit: 'Close period',
    confirm: 'Yes, close it',
    stored: listed(admin, '/periods'),
    is: [{ from: '2027-01-01', to: '2027-01-25' }],
  }),

  'reopen a period': async ({ admin }) => {
    const { id } = await admin.post('/periods', { from: '2027-01-01', to: '2027-01-31' });
    return {
      as: admin,
      path: `admin/periods/${id}`,
      open: pressing('Reopen period'),
      type: { Reason: 'Closed too early' },
      submit: 'Yes, reopen it',
      stored: listed(admin, '/periods?status=reopened'),
      is: [{ reopenReason: 'Closed too early' }],
    };
  },
});
