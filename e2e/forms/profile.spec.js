import { addSection, BANK_SECTION, PASS_SECTION } from '../../sample/profile.js';
import { button } from '../support/controls.js';
import { listed, testForms } from '../support/forms.js';

testForms({
  'new profile section': ({ admin }) => ({
    as: admin,
    path: 'admin/profile-sections/builder?starter=bank',
    type: { 'Section name': 'Salary account' },
    submit: 'Save section',
    stored: listed(admin, '/profile-sections'),
    is: [{ name: 'Salary account' }],
  }),

  'edit a profile section': async ({ admin }) => ({
    as: admin,
    path: `admin/profile-sections/builder?id=${(await addSection(admin, PASS_SECTION)).id}`,
    type: { 'Section name': 'Permit' },
    submit: 'Save section',
    stored: listed(admin, '/profile-sections'),
    is: [{ name: 'Permit' }],
  }),

  'change to an own section': async ({ admin, employee }) => ({
    as: employee,
    path: `me/edit/${(await addSection(admin, { ...BANK_SECTION, proofRequired: false })).id}`,
    type: { Bank: 'Harbour', 'Account number': '00123456', 'Account number again': '00123456' },
    submit: 'Send for approval',
    stored: listed(employee, '/profile-changes'),
    is: [{ after: { bank: 'Harbour', account: '••••3456' } }],
  }),

  'erase a leaver': async ({ admin, employee }) => ({
    as: admin,
    path: `admin/employees/${(await admin.patch(`/employees/${employee.id}`, { active: false })).id}`,
    open: (page) => button(page, /^Erase/).click(),
    type: { 'Type their full name': 'Eli Novak' },
    submit: 'Erase for good',
    stored: () => admin.get(`/employees/${employee.id}`),
    is: { email: null },
  }),

  'contact entered by an admin': ({ admin, employee }) => ({
    as: admin,
    path: `admin/employees/${employee.id}/profile/emergency`,
    type: { Name: 'Ana Novak', Relationship: 'Sister', Phone: '555 0101' },
    submit: 'Save change',
    stored: () => employee.get('/me'),
    is: { emergencyContacts: [{ name: 'Ana Novak' }] },
  }),
});
