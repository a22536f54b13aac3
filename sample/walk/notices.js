import { PASSWORD } from '../company.js';

export async function createRecords({ admin, employee, company, server }) {
  const reader = await company.hire();
  await reader.post('/auth/change-password', { currentPassword: PASSWORD, newPassword: PASSWORD });
  const [{ id }] = (await reader.get('/notifications')).items;
  const feed = await employee.post('/calendar-feeds', { scope: 'team' });
  const spare = await employee.post('/calendar-feeds', { scope: 'me' });
  return {
    'POST /auth/forgot': { as: server.anonymous, body: { companyCode: company.code, email: employee.email } },
    'POST /employees/invites/mail': { as: admin, body: { replaceOpenCodes: false } },
    'POST /notifications/:id/read': { as: reader, params: { id } },
    'POST /notifications/:id/read-through': { as: reader, params: { id } },
    'PUT /mail-preferences': { as: employee, body: { wantsMail: false } },
    'POST /pay-deliveries/reminders': { as: admin, body: { kind: 'payslip', period: '2026-12' } },
    'POST /calendar-feeds': { as: employee, body: { scope: 'me' } },
    'DELETE /calendar-feeds/:id': { as: employee, params: { id: spare.id } },
    'GET /calendars/:token/leave.ics': {
      as: server.anonymous,
      params: { token: feed.url.split('/').at(-2) },
    },
  };
}
