import { askToChange, SAMPLE_CONTACT } from '../profile.js';
import { samplePhoto } from '../samples.js';

export async function createRecords({ admin, employee }) {
  const { id } = await askToChange(employee, { address: '12 Elm Street' });
  const { fileId } = await employee.upload(await samplePhoto());
  return {
    'GET /employees/:id/relatives': { as: admin, params: { id: employee.id } },
    'POST /profile-changes': {
      as: employee,
      body: { section: 'emergency', after: SAMPLE_CONTACT, attachmentId: fileId },
    },
    'GET /profile-changes/:id': { as: employee, params: { id } },
    'POST /profile-changes/:id/withdraw': { as: employee, params: { id } },
  };
}
