import { listed, pressing, testForms } from '../support/forms.js';

const DATES = { 'Start date': '2027-03-01', 'End date': '2027-03-02' };

const onStatement = ({ admin, employee, annual, balance }) => ({
  as: admin,
  path: `leave/balances/${annual.id}?employeeId=${employee.id}`,
  submit: 'Save',
  stored: () => balance(),
});

async function onTakenLeave({ admin, take, read }) {
  const request = await take('2027-03-01', '2027-03-05');
  return { as: admin, path: `leave/requests/${request.id}`, stored: () => read(request) };
}

testForms({
  'apply for leave': ({ employee }) => ({
    as: employee,
    path: 'leave/apply',
    type: { ...DATES, Reason: 'A wedding' },
    submit: 'Submit',
    stored: listed(employee, '/leave/requests'),
    is: [{ days: 2, reason: 'A wedding' }],
  }),

  'record leave': ({ admin, employee }) => ({
    as: admin,
    path: `admin/entitlements/${employee.id}/record`,
    type: { ...DATES, Reason: 'Phoned in' },
    submit: 'Record as approved',
    stored: listed(employee, '/leave/requests'),
    is: [{ days: 2, status: 'approved' }],
  }),

  'record leave for a team': ({ manager, employee }) => ({
    as: manager,
    path: 'leave/record',
    open: (page) => page.getByRole('radio', { name: 'My whole team' }).click(),
    type: { ...DATES, Reason: 'Shutdown' },
    submit: 'Record as approved',
    stored: listed(employee, '/leave/requests'),
    is: [{ days: 2, status: 'approved' }],
  }),

  'ask for days in lieu': async ({ employee, addType }) => {
    await addType({ name: 'Time in lieu', creditLastsMonths: 3 });
    return {
      as: employee,
      path: 'leave/in-lieu',
      open: pressing('Ask for days in lieu'),
      type: { 'Date worked': '2027-01-30', Reason: 'Stock-take' },
      submit: 'Submit',
      stored: listed(employee, '/leave/credits'),
      is: [{ days: 1, status: 'pending' }],
    };
  },

  'give starting balances': ({ admin, balance }) => ({
    as: admin,
    path: 'admin/starting-balances',
    type: { 'Eli Novak': '7' },
    submit: 'Save',
    stored: () => balance(),
    is: { taken: 3, available: 7 },
  }),

  'shorten leave': async (scene) => ({
    ...(await onTakenLeave(scene)),
    open: pressing('Shorten'),
    type: { 'End date': '2027-03-03', Reason: 'Back early' },
    submit: 'Save',
    is: { days: 3 },
  }),

  'cancel leave as an admin': async (scene) => ({
    ...(await onTakenLeave(scene)),
    open: pressing('Cancel leave'),
    type: { Reason: 'Worked after all' },
    submit: 'Yes, cancel it',
    is: { status: 'cancelled' },
  }),

  'edit a leave type': ({ admin, annual }) => ({
    as: admin,
    path: `admin/leave-types/edit?id=${annual.id}`,
    type: { Name: 'Holiday' },
    submit: 'Save',
    meanwhile: () => admin.patch(`/leave/types/${annual.id}`, { defaultDays: 12 }),
    stored: listed(admin, '/leave/types'),
    is: [{ name: 'Holiday', defaultDays: 12 }],
  }),

  'set an entitlement': (scene) => ({
    ...onStatement(scene),
    open: pressing('Set entitlement'),
    type: { 'Entitled days': '14' },
    meanwhile: () => scene.entitle(2027, null, 3),
    is: { entitled: 14, carried: 3 },
  }),

  'adjust a balance': (scene) => ({
    ...onStatement(scene),
    open: pressing('Adjust'),
    type: { Days: '2', Reason: 'Weekend work' },
    meanwhile: () => scene.entitle(2027, 20),
    is: { available: 22 },
  }),

  'grant days': ({ admin, balance }) => ({
    as: admin,
    path: 'admin/entitlements',
    open: pressing('Grant days'),
    type: { 'Days for the full year': '21' },
    submit: 'Grant',
    stored: () => balance(),
    is: { entitled: 21 },
  }),

  'add a holiday': ({ admin }) => ({
    as: admin,
    path: 'admin/holidays',
    open: pressing('Add holiday'),
    type: { Name: 'Founders’ Day', Date: '2027-05-04' },
    submit: 'Save',
    stored: listed(admin, '/holidays?year=2027'),
    is: [{ date: '2027-05-04' }],
  }),
});
