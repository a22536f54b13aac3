import { HEAD_OFFICE } from '../attendance.js';
import { csv } from '../people.js';

export async function createRecords({ admin, manager, employee }) {
  const site = await admin.post('/sites', { ...HEAD_OFFICE, name: 'Annex' });
  const { id } = await admin.post('/employees', { fullName: 'Hana Ito', email: 'hana.ito@example.com' });
  const fields = {
    role: 'employee',
    joinDate: '2020-01-06',
    approverId: manager.id,
    siteIds: [site.id],
    workdays: [1, 2, 3],
  };
  return {
    'GET /employees': { as: admin, query: { search: 'hana ito', status: 'current' } },
    'GET /people': { as: manager, query: { search: 'hana' } },
    'POST /employees': {
      as: admin,
      body: { ...fields, fullName: 'Ivo Berg', email: 'ivo@example.com', employeeNumber: 'W1' },
    },
    'POST /employees/import': {
      as: admin,
      file: csv('Employee number,Full name,Email', 'W2,Jia Kim,jia@example.com'),
    },
    'POST /employees/invites/slips': { as: admin, body: { withoutEmail: true } },
    'POST /employees/invites': {
      as: admin,
      body: { replaceOpenCodes: false, serverUrl: 'https://hr.example.com' },
    },
    'GET /people/:id': { as: admin, params: { id } },
    'GET /employees/:id': { as: admin, params: { id } },
    'PATCH /employees/:id': { as: admin, params: { id }, body: { ...fields, fullName: 'Hana Ito-Lee' } },
    'GET /employees/:id/leaver-review': {
      as: admin,
      params: { id: employee.id },
      query: { endDate: '2031-03-31' },
    },
    'POST /employees/:id/handover': { as: admin, params: { id }, body: { successorId: manager.id } },
    'POST /employees/:id/invite': { as: admin, params: { id }, body: { keepOpenCode: false } },
    'POST /auth/revoke': { as: admin, body: { signOutKey: 'long since ended' } },
  };
}
