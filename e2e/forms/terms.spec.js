import { listed, pressing, testForms } from '../support/forms.js';

const mondayOf = (manager) => async () => (await manager.get('/roster')).items[0].days[0];

testForms({
  async region({ admin }) {
    const { id } = await admin.post('/regions', { name: 'North', timezone: 'Europe/Oslo' });
    return {
      as: admin,
      path: 'admin/regions',
      open: pressing(/North/),
      type: { Name: 'Far north' },
      submit: 'Save region',
      meanwhile: () => admin.patch(`/regions/${id}`, { timezone: 'Europe/Helsinki' }),
      stored: listed(admin, '/regions'),
      is: [{ name: 'Far north', timezone: 'Europe/Helsinki' }],
    };
  },

  department: ({ admin }) => ({
    as: admin,
    path: 'admin/departments',
    open: pressing('Add a department'),
    type: { Name: 'Sales' },
    submit: 'Save department',
    stored: listed(admin, '/departments'),
    is: [{ name: 'Sales' }],
  }),

  schedule: ({ admin }) => ({
    as: admin,
    path: 'admin/schedules/form',
    type: { Name: 'Office' },
    submit: 'Save schedule',
    stored: listed(admin, '/schedules'),
    is: [{ name: 'Office' }],
  }),

  'change of terms': ({ admin, employee }) => ({
    as: admin,
    path: `admin/employees/${employee.id}`,
    open: pressing('Change terms'),
    type: { 'Own start time': '10:00' },
    submit: 'Save change',
    stored: () => employee.get('/me'),
    is: { terms: [{ from: '2027-02-01', workStart: '10:00' }] },
  }),

  async rehire({ admin, employee }) {
    await admin.patch(`/employees/${employee.id}`, { active: false, endDate: '2026-03-31' });
    return {
      as: admin,
      path: `admin/employees/${employee.id}`,
      open: pressing(/^Rehire/),
      type: { 'New join date': '2027-02-01' },
      submit: 'Rehire',
      stored: () => admin.get(`/employees/${employee.id}`),
      is: { joinDate: '2027-02-01', earlierSpells: [{ endDate: '2026-03-31' }] },
    };
  },

  'rostered shift': ({ manager }) => ({
    as: manager,
    path: 'attendance/roster',
    open: pressing(/Eli Novak · Mo 1/),
    type: { Start: '07:00', End: '15:00' },
    submit: 'Save',
    stored: mondayOf(manager),
    is: { shift: { start: '07:00', end: '15:00' } },
  }),

  'pasted roster': ({ manager }) => ({
    as: manager,
    path: 'attendance/roster',
    open: pressing('Paste from a spreadsheet'),
    type: { Cells: 'Eli Novak\t7-15' },
    submit: 'Continue',
    confirm: 'Save roster',
    stored: mondayOf(manager),
    is: { shift: { start: '07:00', end: '15:00' } },
  }),
});
