import { addTemplate, approvedClaim, changeTemplate, draftClaim, submitClaim } from '../../sample/claims.js';
import { findInQueue } from '../../sample/company.js';
import { listed, pressing, testForms } from '../support/forms.js';

async function onDraft({ admin, employee }) {
  const template = await addTemplate(admin);
  const { draftKey } = await draftClaim(employee, template);
  return {
    as: employee,
    path: `claims/drafts/${draftKey}`,
    type: { Amount: '12.5' },
    meanwhile: () => changeTemplate(admin, template, { maxPerItem: '100' }),
    stored: listed(employee, '/claims'),
  };
}

const approveOne = async (scene) => approvedClaim(scene, await addTemplate(scene.admin));

testForms({
  'submit a claim': async (scene) => ({
    ...(await onDraft(scene)),
    submit: 'Submit',
    lose: /submit$/,
    is: [{ status: 'pending', total: '12.50' }],
  }),

  'submit a claim whose draft is saved unheard': async (scene) => ({
    ...(await onDraft(scene)),
    submit: 'Submit',
    is: [{ status: 'pending', total: '12.50' }],
  }),

  'add a claim template': ({ admin }) => ({
    as: admin,
    path: 'admin/claim-templates/builder',
    type: { 'Template name': 'Meals' },
    submit: 'Save template',
    stored: listed(admin, '/claims/templates'),
    is: [{ name: 'Meals' }],
  }),

  'edit a claim template': async ({ admin }) => {
    const template = await addTemplate(admin);
    return {
      as: admin,
      path: `admin/claim-templates/builder?id=${template.id}`,
      type: { 'Template name': 'Trips' },
      submit: /^Save as version/,
      meanwhile: () => changeTemplate(admin, template, { receiptRequired: true }),
      told: /while you were editing|since you opened/,
      stored: listed(admin, '/claims/templates'),
      is: [{ name: 'Trips', receiptRequired: true, version: 3 }],
    };
  },

  'approve less': async ({ admin, manager, employee }) => {
    const claim = await submitClaim(employee, await addTemplate(admin));
    return {
      as: manager,
      path: `approvals/${(await findInQueue(manager, claim)).id}`,
      open: pressing('Approve less'),
      type: { 'Item 1': '6', Reason: 'The tip is not covered' },
      submit: 'Approve USD 6.00',
      stored: listed(employee, '/claims'),
      is: [{ status: 'approved', payable: '6.00' }],
    };
  },

  'void an export': async (scene) => {
    await approveOne(scene);
    const { id } = await scene.admin.post('/claims/exports', {});
    return {
      as: scene.admin,
      path: `admin/claim-payments/${id}`,
      submit: 'Void this export',
      confirm: 'Void it',
      stored: listed(scene.admin, '/claims/exports'),
      is: [{ status: 'voided' }],
    };
  },

  'export claims': async (scene) => {
    await approveOne(scene);
    return {
      as: scene.admin,
      path: 'admin/claim-payments',
      submit: 'Export 1 claim',
      stored: listed(scene.admin, '/claims/exports'),
      is: [{ claimCount: 1 }],
    };
  },

  'mark claims as paid': async (scene) => {
    await approveOne(scene);
    const { id } = await scene.admin.post('/claims/exports', {});
    return {
      as: scene.admin,
      path: `admin/claim-payments/${id}`,
      submit: /^Mark 1 claim/,
      stored: listed(scene.employee, '/claims'),
      is: [{ paidOn: '2027-02-01' }],
    };
  },
});
