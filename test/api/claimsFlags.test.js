import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import sharp from 'sharp';
import {
  approvedClaim,
  changeTemplate,
  claimsCompany,
  draftClaim,
  item,
  submitClaim,
} from '../../sample/claims.js';
import { decideItem, findInQueue } from '../../sample/company.js';
import { samplePhoto, sampleReceipt } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

const DUPLICATE = ['possible_duplicate'];

const flagsOf = ({ items }) => items.map(({ flags }) => flags);

const withSamePhoto = async (person, amount) =>
  item(amount, { receiptFileId: (await person.upload(await samplePhoto())).fileId });

describeOnEachDatabase('flags on claim items', (server) => {
  it('flags the same bytes uploaded again, to claimant and approver, and says where they are', async () => {
    const team = await claimsCompany(server);
    const { employee, manager, template } = team;
    const first = await approvedClaim(team, template, [await withSamePhoto(employee, '5')]);
    const second = await submitClaim(employee, template, [await withSamePhoto(employee, '6'), item('7')]);
    assert.deepEqual([flagsOf(first), flagsOf(second)], [[[]], [DUPLICATE, []]]);
    for (const viewer of [employee, manager]) {
      assert.deepEqual((await viewer.get(`/claims/${second.id}`)).items[0].clashes, [
        {
          flag: 'possible_duplicate',
          claimId: first.id,
          message: `The same receipt is in the approved claim ${first.reference} (Travel).`,
        },
      ]);
    }
  });

  it("flags one person's same date and amount, within a claim too, but not a colleague's", async () => {
    const { employee, manager, template } = await claimsCompany(server);
    await submitClaim(employee, template, [item('5')]);
    const items = [item('5.00'), item('5', { date: '2025-03-04' }), item('9'), item('9')];
    assert.deepEqual(flagsOf(await submitClaim(employee, template, items)), [
      DUPLICATE,
      [],
      DUPLICATE,
      DUPLICATE,
    ]);
    assert.deepEqual(flagsOf(await submitClaim(manager, template, [item('5')])), [[]]);
  });

  it('flags a receipt that was saved from the app, compressed and attached again', async () => {
    const team = await claimsCompany(server);
    const { employee, manager, template } = team;
    const withReceipt = async (amount, bytes) =>
      item(amount, { receiptFileId: (await employee.upload(bytes)).fileId });
    const original = await withReceipt('5', await sampleReceipt([40, 25, 52, 31]));
    await approvedClaim(team, template, [original]);
    const saved = await employee.get((await employee.get(`/files/${original.receiptFileId}/link`)).url);
    const again = await submitClaim(employee, template, [
      await withReceipt('6', await sharp(saved).resize(700).jpeg({ quality: 50 }).toBuffer()),
      await withReceipt('7', await sampleReceipt([40, 25, 52, 34])),
      await withReceipt('8', await readFile(new URL('../fixtures/red-blue.heic', import.meta.url))),
    ]);
    assert.deepEqual(flagsOf(again), [DUPLICATE, [], []]);
    assert.equal((await findInQueue(manager, again)).summary.flagged, true);
  });

  it('flags one photo on two items of a claim', async () => {
    const { employee, template } = await claimsCompany(server);
    const room = await withSamePhoto(employee, '100');
    assert.deepEqual(flagsOf(await submitClaim(employee, template, [room, { ...room, amount: '12' }])), [
      DUPLICATE,
      DUPLICATE,
    ]);
  });

  it("ignores drafts, rejected and withdrawn claims, and other companies' claims", async () => {
    const { employee, manager, template } = await claimsCompany(server);
    const elsewhere = await claimsCompany(server);
    await submitClaim(elsewhere.employee, elsewhere.template, [await withSamePhoto(elsewhere.employee, '5')]);
    const items = [await withSamePhoto(employee, '5')];
    await draftClaim(employee, template, items);
    await decideItem(manager, (await submitClaim(employee, template, items)).id, 'rejected', 'No');
    await employee.post(`/claims/${(await submitClaim(employee, template, items)).id}/withdraw`);
    assert.deepEqual(flagsOf(await submitClaim(employee, template, items)), [[]]);
  });

  it("names a colleague's claim only to an approver who may open it", async () => {
    const { admin, employee, manager, hire, template } = await claimsCompany(server);
    const colleague = await hire({ fullName: 'Olga Roth' });
    const theirs = await submitClaim(colleague, template, [await withSamePhoto(colleague, '5')]);
    const { id } = await submitClaim(employee, template, [await withSamePhoto(employee, '6')]);

    for (const viewer of [employee, manager]) {
      const claim = await viewer.get(`/claims/${id}`);
      assert.deepEqual(claim.items[0].clashes, [
        { flag: 'possible_duplicate', claimId: null, message: 'The same receipt is in another claim.' },
      ]);
      assert.doesNotMatch(JSON.stringify(claim), new RegExp(`${theirs.id}|${colleague.id}|Olga`));
    }
    assert.match((await admin.get(`/claims/${id}`)).items[0].clashes[0].message, /by Olga Roth\.$/);
    const adminsOwn = await draftClaim(admin, template, [await withSamePhoto(admin, '7')]);
    assert.equal(adminsOwn.items[0].clashes[0].claimId, null);
  });

  it("accepts an item within its own version's limit, and flags it as above today's", async () => {
    const { admin, employee, manager, template } = await claimsCompany(server, {
      template: { maxPerItem: '100' },
    });
    const { id } = await draftClaim(employee, template, [item('80'), item('50')]);
    await changeTemplate(admin, template, { maxPerItem: '50' });
    await employee.post(`/claims/${id}/submit`);
    const claim = await manager.get(`/claims/${id}`);
    assert.deepEqual([claim.template.maxPerItem, flagsOf(claim)], ['100.00', [['over_current_limit'], []]]);
    assert.equal(claim.items[0].clashes[0].message, 'Above today’s limit of USD 50.00 for one item.');
    assert.equal((await manager.get('/approvals')).items[0].summary.flagged, true);
  });
});
