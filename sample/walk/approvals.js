import { findInQueue } from '../company.js';
import { ADMIN, askToChange, MANAGER, named, SAMPLE_CONTACT } from '../profile.js';

export async function createRecords({ admin, manager, employee }) {
  await admin.put('/approval-flows/profile', { section: 'emergency', steps: [MANAGER] });
  await admin.put('/approval-flows/profile', { section: 'family', steps: [ADMIN] });
  const openStep = async () => ({
    id: (await findInQueue(manager, await askToChange(employee, SAMPLE_CONTACT, 'emergency'))).id,
  });
  const verdict = { decision: 'approved', remark: 'Fine' };

  return {
    'PUT /approval-flows/:module': {
      as: admin,
      params: { module: 'profile' },
      body: { section: 'particulars', steps: [named(manager), ADMIN] },
    },
    'DELETE /approval-flows/:module/:section': {
      as: admin,
      params: { module: 'profile', section: 'family' },
    },
    'GET /approvals/:id': { as: manager, params: await openStep() },
    'POST /approvals/:id/decision': { as: manager, params: await openStep(), body: verdict },
    'POST /approval-decisions': { as: manager, body: { ids: [(await openStep()).id], ...verdict } },
    'POST /approvals/:id/reassign': { as: admin, params: await openStep(), body: { approverId: admin.id } },
    'PUT /deputy': {
      as: manager,
      body: { deputyId: admin.id, startDate: '2199-01-01', endDate: '2199-01-02' },
    },
  };
}
