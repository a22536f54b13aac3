import { addSection, askToChange, enterChange, PASS_SECTION, SAMPLE_CONTACT } from '../profile.js';
import { samplePhoto } from '../samples.js';

export async function createRecords({ admin, employee }) {
  const { id } = await askToChange(employee, { address: '12 Elm Street' });
  const { fileId } = await employee.upload(await samplePhoto());
  const section = await addSection(admin, PASS_SECTION);
  const { today } = await admin.get('/time');
  await enterChange(admin, employee, { until: today }, section.id);
  const [entry] = (await admin.get('/audit-log?limit=1')).items;
  return {
    'POST /profile-sections': { as: admin, body: { ...PASS_SECTION, name: 'Licence', proofRequired: true } },
    'PATCH /profile-sections/:id': {
      as: admin,
      params: { id: section.id },
      body: { name: 'Permit', version: 1 },
    },
    'GET /employees/:id/profile': { as: admin, params: { id: employee.id } },
    'POST /employees/:id/profile-changes': {
      as: admin,
      params: { id: employee.id },
      body: { section: section.id, after: { kind: 'Seasonal' } },
    },
    'GET /profile-changes/export': { as: admin, query: { from: today, to: today } },
    'GET /profile-changes/:id/whole': { as: employee, params: { id } },
    'GET /audit-log/:id': { as: admin, params: { id: entry.id } },
    'GET /audit-log/export': { as: admin, query: { from: today, to: today, kind: 'profile' } },
    'GET /employees/:id/relatives': { as: admin, params: { id: employee.id } },
    'POST /profile-changes': {
      as: employee,
      body: { section: 'emergency', after: SAMPLE_CONTACT, attachmentId: fileId },
    },
    'GET /profile-changes/:id': { as: employee, params: { id } },
    'POST /profile-changes/:id/withdraw': { as: employee, params: { id } },
  };
}
