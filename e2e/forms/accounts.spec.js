import { PASSWORD } from '../../sample/company.js';
import { listed, pressing, testForms } from '../support/forms.js';

const NEW_PASSWORD = 'a much better password';

const signingIn = (server, companyCode, email, password) => () =>
  server.anonymous.post('/auth/sign-in', { companyCode, email, password });

testForms({
  'sign in': ({ code, employee: { email } }, server) => ({
    path: 'sign-in',
    type: { 'Company code': code, Email: email, Password: PASSWORD },
    submit: 'Sign in',
    stored: signingIn(server, code, email, PASSWORD),
    is: { employee: { email } },
  }),

  async activate({ code, admin }, server) {
    const email = 'noor@example.com';
    const { inviteCode } = await admin.post('/employees', { fullName: 'Noor Aziz', email, role: 'employee' });
    return {
      path: 'activate',
      type: { 'Company code': code, Email: email, 'One-time code': inviteCode, 'New password': NEW_PASSWORD },
      submit: 'Activate',
      stored: signingIn(server, code, email, NEW_PASSWORD),
      is: { employee: { email } },
    };
  },

  'change password': ({ code, employee }, server) => ({
    as: employee,
    path: 'account/password',
    type: { 'Current password': PASSWORD, 'New password': NEW_PASSWORD },
    submit: 'Save password',
    stored: signingIn(server, code, employee.email, NEW_PASSWORD),
    is: { employee: { id: employee.id } },
  }),

  settings: ({ admin }) => ({
    as: admin,
    path: 'admin/settings',
    type: { 'Grace before late': '7' },
    submit: 'Save settings',
    meanwhile: () => admin.patch('/settings', { selfieRequired: true }),
    stored: () => admin.get('/settings'),
    is: { graceMinutes: 7, selfieRequired: true },
  }),

  'add an employee': ({ admin }) => ({
    as: admin,
    path: 'admin/employees/form',
    type: { 'Full name': 'Noor Aziz', Email: 'noor@example.com' },
    submit: 'Add employee',
    stored: listed(admin, '/employees?search=noor'),
    is: [{ fullName: 'Noor Aziz' }],
  }),

  'edit an employee': ({ admin, employee }) => ({
    as: admin,
    path: `admin/employees/form?id=${employee.id}`,
    type: { Phone: '+65 6123 4567' },
    submit: 'Save changes',
    meanwhile: () => admin.patch(`/employees/${employee.id}`, { address: '1 Quay Street' }),
    stored: () => employee.get('/me'),
    is: { phone: '+65 6123 4567', address: '1 Quay Street' },
  }),

  'end employment': ({ admin, employee }) => ({
    as: admin,
    path: `admin/employees/${employee.id}/leaving`,
    type: { 'Last day': '2027-01-29' },
    submit: 'End employment',
    confirm: 'Deactivate',
    stored: () => admin.get(`/employees/${employee.id}`),
    is: { endDate: '2027-01-29', active: false },
  }),

  'hand over a leaver’s work': async ({ admin, manager, employee, hire }) => ({
    as: admin,
    path: `admin/employees/${manager.id}/leaving`,
    open: pressing(/^Who takes over/, /^Ola Berg ola/),
    submit: 'Hand over',
    stored: () => admin.get(`/employees/${employee.id}`),
    is: { approverId: (await hire({ fullName: 'Ola Berg' })).id },
  }),

  'profile change': ({ admin, employee }) => ({
    as: employee,
    path: 'me/edit/particulars',
    type: { Phone: '+65 6123 4567' },
    submit: 'Send for approval',
    meanwhile: () => admin.patch(`/employees/${employee.id}`, { address: '1 Quay Street' }),
    stored: async () => (await listed(employee, '/profile-changes')()).map(({ after }) => Object.keys(after)),
    is: [['phone']],
  }),
});
