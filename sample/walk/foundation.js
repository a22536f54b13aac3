import { PASSWORD } from '../company.js';
import { SAMPLE_ERROR_REPORT, samplePdf } from '../samples.js';

export async function createRecords({ admin, employee, company, server }) {
  const pdf = await samplePdf('A page');
  const { fileId } = await employee.upload(pdf);
  const { inviteCode, email } = await admin.post('/employees', {
    fullName: 'Noor Aziz',
    email: 'noor@example.com',
    role: 'employee',
  });
  const account = { companyCode: company.code, password: PASSWORD };
  return {
    'POST /auth/sign-in': { as: server.anonymous, body: { ...account, email: employee.email } },
    'POST /auth/activate': { as: server.anonymous, body: { ...account, email, code: inviteCode } },
    'POST /auth/change-password': {
      as: await company.hire(),
      body: { currentPassword: PASSWORD, newPassword: PASSWORD },
    },
    'POST /auth/sign-out': { as: await company.hire() },
    'PATCH /settings': {
      as: admin,
      body: {
        name: 'Acme',
        timezone: 'Asia/Singapore',
        currency: 'USD',
        showServerTime: true,
        workdays: [1, 2, 3, 4, 5],
        workStart: '09:00',
        graceMinutes: 10,
      },
    },
    'POST /error-reports': { as: employee, body: SAMPLE_ERROR_REPORT },
    'POST /files': { as: employee, file: pdf },
    'GET /files/:id/link': { as: employee, params: { id: fileId } },
  };
}
