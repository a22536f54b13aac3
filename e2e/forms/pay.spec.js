import { publishBatch, readBatch, statementText } from '../../sample/pay.js';
import { samplePdf } from '../../sample/samples.js';
import { drawPages, unknownStatementOf } from '../../test/support/payLayouts.js';
import { shown } from '../support/controls.js';
import { expect } from '../support/fixtures.js';
import { listed, pressing, testForms } from '../support/forms.js';
import { choosePerson, upload } from '../support/pay.js';

async function statementFor({ admin, employee }) {
  return samplePdf(statementText(await admin.patch(`/employees/${employee.id}`, { employeeNumber: 'E12' })));
}

async function onBatch(scene, bytes) {
  const batch = await readBatch(scene.admin, { 'E12.pdf': bytes ?? (await statementFor(scene)) });
  return { batch, as: scene.admin, path: `admin/documents/batches/${batch.id}` };
}

const uploading = (opener, bytes, ready) => async (page) => {
  await upload(page, opener, { 'E12.pdf': bytes });
  await expect(shown(page, ready)).toBeVisible();
};

testForms({
  'publish one document': async (scene) => ({
    as: scene.admin,
    path: `admin/documents/one?employeeId=${scene.employee.id}`,
    open: uploading('Choose a PDF', await statementFor(scene), /^Proof:/),
    submit: 'Publish',
    confirm: 'Publish now',
    stored: listed(scene.employee, '/pay-documents'),
    is: [{ kind: 'tax_statement' }],
  }),

  'start a batch': async (scene) => ({
    as: scene.admin,
    path: 'admin/documents/batch',
    open: uploading('Choose PDFs or a ZIP', await statementFor(scene), 'E12.pdf'),
    submit: 'Match to employees',
    stored: listed(scene.admin, '/pay-batches'),
    is: [{ status: 'ready' }],
  }),

  'assign a document': async (scene) => ({
    ...(await onBatch(scene, await samplePdf('Benefits in kind'))),
    async open(page) {
      await pressing('Review one by one')(page);
      await choosePerson(page, /^Whose is it/, 'Eli Novak');
    },
    submit: /^Assign/,
    async stored() {
      const [{ id }] = await listed(scene.admin, '/pay-batches')();
      return (await scene.admin.get(`/pay-batches/${id}`)).entries;
    },
    is: [{ employeeId: scene.employee.id }],
  }),

  'match a batch again': async (scene) => ({
    ...(await onBatch(scene)),
    open: pressing('Match again'),
    submit: 'Start again',
    stored: listed(scene.admin, '/pay-batches'),
    is: [{ status: 'ready' }],
  }),

  'point at a layout': async ({ admin, employee }) => {
    const numbered = await admin.patch(`/employees/${employee.id}`, { employeeNumber: 'E12' });
    const people = [numbered, { fullName: 'Lucas Ferrand', employeeNumber: 'E13' }];
    const files = { 'all.pdf': await drawPages(people.map(unknownStatementOf)) };
    const { id } = await readBatch(admin, files, { split: true });
    return {
      as: admin,
      path: `admin/documents/batches/${id}`,
      open: pressing('Point at the number and name', 'E12', 'Novak', 'Eli'),
      submit: 'Match again by these places',
      stored: () => admin.get(`/pay-batches/${id}`),
      is: { status: 'ready', counts: { matched: 1 } },
    };
  },

  'publish a batch': async (scene) => ({
    ...(await onBatch(scene)),
    open: pressing('Publish 1 document'),
    submit: 'Publish now',
    stored: listed(scene.employee, '/pay-documents'),
    is: [{ kind: 'tax_statement' }],
  }),

  'withdraw a batch': async (scene) => {
    const form = await onBatch(scene);
    await publishBatch(scene.admin, form.batch);
    return {
      ...form,
      open: pressing('Withdraw batch'),
      type: { Reason: 'Draft figures' },
      submit: 'Withdraw now',
      stored: listed(scene.employee, '/pay-documents'),
      is: [],
    };
  },
});
