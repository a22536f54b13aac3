import { readFile } from 'node:fs/promises';
import {
  addTemplate,
  approvedClaim,
  changeTemplate,
  claimsCompany,
  draftClaim,
  item,
  PROJECT,
  submitClaim,
} from '../sample/claims.js';
import { decideItem } from '../sample/company.js';
import { samplePdf, samplePhoto } from '../sample/samples.js';
import { attachReceipt, startClaim, submitForm } from './support/claims.js';
import { button, field, shown } from './support/controls.js';
import { DESKTOP, expect, expectAccessible, signIn, test } from './support/fixtures.js';

const onlyClaimOf = async (person) => {
  const { items } = await person.get('/claims');
  expect(items).toHaveLength(1);
  return person.get(`/claims/${items[0].id}`);
};

test('a claim with awkward field names, typed figures and a foreign amount', async ({ page, server }) => {
  const fields = [
    { key: 'constructor', label: 'constructor', type: 'text', required: true },
    { key: 'a.b', label: 'a.b', type: 'number', required: true, help: 'Zero is fine.' },
    { label: 'Left on', type: 'date' },
  ];
  const { employee } = await claimsCompany(server, { template: { fields, maxPerItem: '2000' } });
  await signIn(page, employee, 'claims');
  await expect(shown(page, 'No claims yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New claim').click();
  await expect(shown(page, 'What are you claiming for?')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Travel/).click();

  await field(page, 'constructor').fill('Site visit');
  await field(page, 'a.b').fill('0');
  await field(page, 'Amount').fill('3.456');
  await button(page, 'Add item').click();
  await field(page, 'Amount').fill('1,234.50');
  await attachReceipt(page, await samplePdf('Hotel'), 'hotel.pdf');
  await button(page, 'Add item').click();
  await field(page, 'Amount').fill(' 1000 ');
  await field(page, 'Currency').selectOption('JPY');
  await field(page, 'Exchange rate').fill('0,0067');
  await button(page, 'Submit').click();
  await expect(shown(page, 'USD has only 2 decimals.')).toBeVisible();
  await expect(field(page, 'Amount')).toBeFocused();
  await expectAccessible(page);

  await field(page, 'Amount').fill('12,50');
  await expect(shown(page, 'USD 1,253.70')).toBeVisible();
  await submitForm(page);
  await expect(shown(page, 'Site visit')).toBeVisible();
  await expectAccessible(page);
  expect(await onlyClaimOf(employee)).toMatchObject({
    total: '1253.70',
    values: { constructor: 'Site visit', 'a.b': '0' },
    items: [
      { amount: '12.50' },
      { amount: '1234.50', receiptFileId: expect.any(String) },
      { amount: '6.70', originalAmount: '1000', originalCurrency: 'JPY', rate: '0.0067' },
    ],
  });
  await button(page, 'Back').click();
  await expect(button(page, /^Travel.*Pending/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Drafts' })).toHaveCount(0);
  await expectAccessible(page);
});

test('a long claim folds its earlier items away, and opens the one at fault', async ({ page, server }) => {
  const { employee, template } = await claimsCompany(server);
  const items = Array.from({ length: 200 }, (_, index) => item(index === 1 ? undefined : `${index + 1}`));
  await draftClaim(employee, template, items);
  await signIn(page, employee, 'claims');
  await button(page, /^Travel/).click();
  await expect(shown(page, /at most 200 items/)).toBeVisible();
  await button(page, 'Submit').click();
  await expect(page.getByRole('group', { name: 'Item 2', exact: true })).toContainText('This is required.');
  await field(page, 'Amount').fill('2');
  await expect(button(page, /Item 3 ·/)).toHaveCount(0);
  await button(page, 'Show all 200 items').click();
  await expect(button(page, /Item 3 ·/)).toBeVisible();
  await submitForm(page);
  expect((await onlyClaimOf(employee)).total).toBe('20100.00');
});

test('a draft and its photo outlast going offline and a reload', async ({ page, context, server }) => {
  const { employee } = await claimsCompany(server, { template: { receiptRequired: true } });
  await signIn(page, employee, 'claims');
  await startClaim(page, 'Travel');
  await context.setOffline(true);
  await attachReceipt(page, await samplePhoto());
  await field(page, 'Amount').fill('8.40');
  await button(page, 'Submit').click();
  await expect(shown(page, /Submitting needs a connection/)).toBeVisible();

  await page.route('**/files', (route) => route.abort());
  await context.setOffline(false);
  await field(page, 'Description').fill('Typed just before the reload');
  await page.reload();
  await expect(field(page, 'Description')).toHaveValue('Typed just before the reload');
  await expect(field(page, 'Amount')).toHaveValue('8.40');
  await page.unroute('**/files');
  await page.reload();
  await expect(shown(page, 'Attached')).toBeVisible();
  await submitForm(page);
  expect((await onlyClaimOf(employee)).items[0].receiptFileId).toEqual(expect.any(String));
});

test('a draft is saved to the server, moved to a new version, and deleted', async ({ page, server }) => {
  const note = { key: 'note', label: 'Note', type: 'text' };
  const { admin, employee, template } = await claimsCompany(server, {
    template: { fields: [PROJECT, note] },
  });
  await draftClaim(employee, template, [item('5.00')], { project: 'Apollo', note: 'Kept' });
  await changeTemplate(admin, template, { fields: [note, { ...PROJECT, options: ['Cygnus'] }] });
  await signIn(page, employee, 'claims');
  await button(page, /^Travel/).click();
  await expect(shown(page, /Added “Cygnus”/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Move to the new version').click();
  await expect(shown(page, /no longer fits: Project/)).toBeVisible();
  await button(page, 'Move anyway').click();
  await button(page, 'Save draft').click();
  await expect(shown(page, /^Saved \d/)).toBeVisible();
  const moved = await onlyClaimOf(employee);
  expect([moved.templateVersion, moved.values, moved.total]).toEqual([2, { note: 'Kept' }, '5.00']);

  await changeTemplate(admin, template, { active: false });
  await button(page, /^Travel/).click();
  await expect(shown(page, /has been retired/)).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No claims yet')).toBeVisible();
  expect((await employee.get('/claims')).items).toEqual([]);
});

test('a rejected claim is copied, warned of as a duplicate, reviewed and withdrawn', async ({
  page,
  server,
  openAs,
}) => {
  const { employee, manager, template } = await claimsCompany(server);
  const { fileId } = await employee.upload(await samplePhoto());
  const rejected = await submitClaim(employee, template, [item('20.00', { receiptFileId: fileId })]);
  await decideItem(manager, rejected.id, 'rejected', 'Wrong project');
  const earlier = await approvedClaim({ employee, manager }, template, [
    item('21.00', { receiptFileId: fileId }),
  ]);

  await signIn(page, employee, `claims/${rejected.id}`);
  await expect(shown(page, 'Wrong project')).toBeVisible();
  await button(page, 'Copy to a new draft').click();
  await expect(field(page, 'Amount')).toHaveValue('20.00');
  await button(page, 'Submit').click();
  await expect(shown(page, earlier.reference)).toBeVisible();
  await button(page, 'Submit anyway').click();
  await expect(button(page, 'Withdraw claim')).toBeVisible();

  const approver = await openAs(manager, 'approvals');
  await button(approver, /USD 20.00/).click();
  await expect(
    shown(approver, `The same receipt is in the approved claim ${earlier.reference}`),
  ).toBeVisible();
  await expect(button(approver, 'Open receipt of item 1')).toBeVisible();
  await expectAccessible(approver);

  await button(page, 'Withdraw claim').click();
  await button(page, 'Withdraw').click();
  await expect(button(page, 'Copy to a new draft')).toBeVisible();
  expect((await manager.get('/approvals')).items).toEqual([]);
});

test('an admin builds from a starter, reorders, duplicates and reads the history', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.admin, 'admin/claim-templates', { viewport: DESKTOP });
  await expect(shown(page, 'No claim templates yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Mileage/).click();
  await button(page, 'Save template').click();
  await expect(shown(page, 'Enter the rate for one unit.')).toBeVisible();
  await field(page, 'Rate per unit').fill('0.655');
  await field(page, 'Quantity').fill('10');
  await expect(shown(page, 'USD 6.55')).toBeVisible();
  await button(page, 'Add field').click();
  await field(page, 'Label').fill('Route');
  await expect(field(page, 'Route')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save template').click();
  await expect(shown(page, /Version 1/)).toBeVisible();
  const keysNow = async () =>
    (await company.admin.get('/claims/templates')).items.at(-1).fields.map(({ key }) => key);
  const keys = await keysNow();

  await button(page, /^Mileage.*Version 1/).click();
  await button(page, 'Move Route up').click();
  await button(page, 'Save as version 2').click();
  await button(page, /^Mileage.*Version 2/).click();
  expect(await keysNow()).toEqual(keys.toReversed());
  await button(page, 'History').click();
  await expect(shown(page, 'Reordered the fields')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Duplicate').click();
  await expect(field(page, 'Template name')).toHaveValue('Mileage (copy)');
  await button(page, 'Save template').click();
  await expect(button(page, /^Mileage \(copy\)/)).toBeVisible();
});

test('finance exports approved claims and marks them paid, which the employee sees', async ({
  page,
  server,
  openAs,
}) => {
  await server.setTime('2026-02-25T04:00:00Z');
  const team = await claimsCompany(server);
  const mileage = await addTemplate(team.admin, { name: 'Mileage', unitName: 'km', unitRate: '0.50' });
  const { fileId } = await team.employee.upload(await samplePhoto());
  await approvedClaim(team, mileage, [item(undefined, { quantity: '30', receiptFileId: fileId })]);
  await signIn(page, team.admin, 'admin/claim-payments');
  await expect(shown(page, 'Eli Novak')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Last month').click();
  await expect(shown(page, 'Nothing to pay')).toBeVisible();
  await button(page, 'Any time').click();
  await button(page, 'Export 1 claim').click();

  const downloading = page.waitForEvent('download');
  await button(page, 'Download items as CSV').click();
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain(
    'Mileage,2025-03-03,Taxi,15.00,USD,30,km',
  );
  await expectAccessible(page);
  const zipping = page.waitForEvent('download');
  await button(page, 'Download receipts').click();
  expect(await readFile(await (await zipping).path(), 'latin1')).toMatch(
    /^PK.*Eli Novak\/2025-03-03 C-\w+ item 1\.jpg/s,
  );
  await field(page, 'Paid on').fill('2026-02-25');
  await button(page, 'Mark 1 claim as paid').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Nothing to pay')).toBeVisible();
  await page.getByRole('tab', { name: 'Exports' }).click();
  await expect(button(page, /^1 claim.*Paid/)).toBeVisible();
  await expectAccessible(page);

  await expect(shown(await openAs(team.employee, 'claims'), 'Paid 25 Feb 2026')).toBeVisible();
});
