import { findInQueue } from '../../sample/company.js';
import { ADMIN, MANAGER } from '../../sample/profile.js';
import { listed, pressing, testForms } from '../support/forms.js';

const CLASH = /changed elsewhere while you were editing/;

testForms({
  'reject with a remark': async ({ manager, apply, read }) => {
    const request = await apply('2027-03-01');
    return {
      as: manager,
      path: `approvals/${(await findInQueue(manager, request)).id}`,
      open: pressing('Reject'),
      type: { Remark: 'Not that week' },
      submit: 'Reject request',
      stored: () => read(request),
      is: { status: 'rejected', remark: 'Not that week' },
    };
  },

  'approval flow': ({ admin }) => ({
    as: admin,
    path: 'admin/flows/leave',
    open: pressing('Add a step'),
    submit: 'Save flow',
    meanwhile: () => admin.put('/approval-flows/leave', { steps: [ADMIN] }),
    told: CLASH,
    stored: listed(admin, '/approval-flows'),
    is: [{ steps: [MANAGER, ADMIN] }],
  }),

  async deputy({ admin, manager }) {
    const name = (startDate, endDate) => manager.put('/deputy', { deputyId: admin.id, startDate, endDate });
    await name('2027-03-01', '2027-03-05');
    return {
      as: manager,
      path: 'deputy',
      type: { 'Last day': '2027-03-12' },
      submit: 'Save deputy',
      meanwhile: () => name('2027-02-22', '2027-03-08'),
      told: CLASH,
      stored: () => manager.get('/deputy'),
      is: { deputy: { startDate: '2027-02-22', endDate: '2027-03-12' } },
    };
  },
});
