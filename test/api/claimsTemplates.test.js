import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import {
  addTemplate,
  changeTemplate,
  claimBody,
  claimsCompany,
  draftClaim,
  item,
  PROJECT,
  submitClaim,
  templateBody,
} from '../../sample/claims.js';
import { assertRefused } from '../../sample/client.js';
import { describeOnEachDatabase } from '../support/suite.js';

const text = (label, more) => ({ label, type: 'text', ...more });

const keysOf = ({ fields }) => fields.map(({ key }) => key);

const words = fc.stringMatching(/^[A-Za-z.[\]é]{1,8}$/);

const anyField = fc
  .record({
    key: fc.constantFrom('constructor', 'a.b', 'toString', '0', 'items[0]', 'project'),
    label: words,
    type: fc.constantFrom('text', 'number', 'date', 'select'),
    required: fc.boolean(),
    options: fc.uniqueArray(words, { minLength: 1, maxLength: 3 }),
  })
  .map(({ options, ...field }) => (field.type === 'select' ? { ...field, options } : field));

const anySettings = fc.record({
  name: words,
  fields: fc.uniqueArray(anyField, { maxLength: 5, selector: ({ key }) => key }),
  maxPerItem: fc.constantFrom(null, '20.00', '999.99'),
  unitRate: fc.constantFrom(null, '0.5', '2'),
});

const valueFor = ({ type, options, label }) =>
  ({ text: label, number: label.length - 1, date: '2024-02-29', select: options?.at(-1) })[type];

describeOnEachDatabase('claim templates', (server) => {
  it('offers none unasked, keeps the id of an edited one and raises its version', async () => {
    const { admin } = await server.createCompany();
    assert.deepEqual((await admin.get('/claims/templates')).items, []);
    const first = await addTemplate(admin, { fields: [PROJECT], maxPerItem: '50' });
    const second = await changeTemplate(admin, first, {
      fields: [{ ...PROJECT, label: 'Client' }, text('Note')],
    });
    assert.deepEqual(
      [first.version, first.maxPerItem, second.id, second.version, second.maxPerItem],
      [1, '50.00', first.id, 2, null],
    );

    const { items, nextCursor } = await admin.get(`/claims/templates/${first.id}/versions?limit=1`);
    assert.deepEqual(items[0].changes, [
      'Changed the limit per item from USD 50.00 to none',
      'Renamed “Project” to “Client”',
      'Added the text field “Note”',
    ]);
    assert.deepEqual(
      (await admin.get(`/claims/templates/${first.id}/versions?cursor=${nextCursor}`)).items.map(
        ({ fields }) => fields,
      ),
      [[PROJECT]],
    );
    await assertRefused(admin.try.put(`/claims/templates/${first.id}`, templateBody({ version: 1 })), 409);
  });

  it("makes keys that stay with their fields and are never another field's", async () => {
    const { admin } = await server.createCompany();
    const first = await addTemplate(admin, {
      fields: [text('A'), text('B'), text('C', { key: 'field_1_1' })],
    });
    const [a, b, c] = keysOf(first);
    assert.equal(new Set([a, b, c]).size, 3);
    const [fresh, kept] = keysOf(await changeTemplate(admin, first, { fields: [text('D'), text('A')] }));
    assert.equal(kept, a);
    assert.ok(![a, b, c].includes(fresh));
  });

  it('names what is wrong with a template', async () => {
    const { admin } = await server.createCompany();
    const faults = {
      'fields.1.key': { fields: [PROJECT, PROJECT] },
      'fields.0.key': { fields: [text('A', { key: '__proto__' })] },
      'fields.0.options': { fields: [{ ...PROJECT, options: [] }] },
      'fields.1.options': { fields: [text('A'), { ...PROJECT, options: ['A', 'A'] }] },
      'fields.0.type': { fields: [text('A', { type: 'colour' })] },
      fields: { fields: Array(51).fill(text('A')) },
      maxPerItem: { maxPerItem: '1.005' },
      unitRate: { unitName: 'km' },
    };
    for (const [field, settings] of Object.entries(faults)) {
      await assertRefused(admin.try.post('/claims/templates', templateBody(settings)), 422, { field });
    }
  });

  it('keeps a draft on its version until it is moved', async () => {
    const { admin, employee, template } = await claimsCompany(server);
    const [stays, moves] = [await draftClaim(employee, template), await draftClaim(employee, template)];
    await changeTemplate(admin, template, { fields: [PROJECT] });
    await employee.put(`/claims/${stays.id}`, claimBody(template, [item('7')]));
    assert.equal((await employee.post(`/claims/${stays.id}/submit`)).templateVersion, 1);
    await employee.put(`/claims/${moves.id}`, { ...claimBody(template), templateVersion: 2 });
    await assertRefused(employee.try.post(`/claims/${moves.id}/submit`), 422, { field: 'values.project' });
  });

  it('starts a draft on an earlier version only for someone who was handed it', async () => {
    const { admin, employee, manager, template } = await claimsCompany(server);
    const [{ versionPass }] = (await employee.get('/claims/templates')).items;
    await changeTemplate(admin, template, { receiptRequired: true });
    const body = { ...claimBody(template), templateVersion: 1 };
    await assertRefused(employee.try.post('/claims', body), 422, { field: 'templateVersion' });
    await assertRefused(manager.try.post('/claims', { ...body, versionPass }), 422, {
      field: 'templateVersion',
    });
    assert.deepEqual((await employee.post('/claims', { ...body, versionPass })).templateChanges, [
      'Made receipts required',
    ]);
  });

  it('retires a template: it is no longer offered, and its drafts say why they cannot be submitted', async () => {
    const { admin, employee, template } = await claimsCompany(server);
    const { id } = await draftClaim(employee, template);
    await changeTemplate(admin, template, { active: false });
    assert.equal((await changeTemplate(admin, template, { name: 'Old travel' })).active, false);
    const counts = [
      [employee, ''],
      [admin, ''],
      [admin, '?active=true'],
    ].map(async ([person, query]) => (await person.get(`/claims/templates${query}`)).items.length);
    assert.deepEqual(await Promise.all(counts), [0, 1, 0]);

    const { message } = await assertRefused(employee.try.post(`/claims/${id}/submit`), 422, {
      code: 'template_retired',
    });
    assert.match(message, /“Old travel” has been retired/);
    await assertRefused(employee.try.post('/claims', claimBody(template)), 422, { code: 'template_retired' });
    await changeTemplate(admin, template, { active: true });
    assert.equal((await employee.post(`/claims/${id}/submit`)).status, 'pending');
  });

  it('shows every claim as it was submitted, however its template is edited', async () => {
    const { admin, employee, manager } = await claimsCompany(server);
    const edits = fc.array(fc.tuple(anySettings, fc.constantFrom('no claim', 'claim', 'draft')), {
      minLength: 2,
      maxLength: 6,
    });

    async function holdsFor(steps) {
      const template = await addTemplate(admin, { name: 'Unedited' });
      const made = [];
      for (const [settings, action] of steps) {
        // Each rate has a unit of its own, so that it holds for every date.
        const unitName = settings.unitRate && `unit of ${settings.unitRate}`;
        await changeTemplate(admin, template, { ...settings, unitName });
        if (action === 'no claim') continue;
        const values = Object.fromEntries(settings.fields.map((field) => [field.key, valueFor(field)]));
        const items = [settings.unitRate ? item(undefined, { quantity: 10 }) : item('10')];
        const { id } = await (action === 'draft' ? draftClaim : submitClaim)(
          employee,
          template,
          items,
          values,
        );
        made.push({
          id,
          action,
          expected: { ...settings, values, total: (10 * (settings.unitRate ?? 1)).toFixed(2) },
        });
      }
      for (const { id, action, expected } of made) {
        if (action === 'draft') await employee.post(`/claims/${id}/submit`);
        const { template: own, values, total } = await manager.get(`/claims/${id}`);
        const { name, fields, maxPerItem, unitRate } = own;
        assert.deepEqual({ name, fields, maxPerItem, unitRate, values, total }, expected);
      }
      // The next run may want this one's name.
      await changeTemplate(admin, template, { name: template.id });
    }
    await fc.assert(fc.asyncProperty(edits, holdsFor), { seed: 9, numRuns: 15 });
  });
});
