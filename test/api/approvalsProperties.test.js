import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { decide } from '../../core/approvals/decisions.js';
import { nameDeputy } from '../../core/approvals/deputies.js';
import { listFlows, saveFlow } from '../../core/approvals/flows.js';
import { listOpenSteps, listQueue } from '../../core/approvals/queue.js';
import { reassign } from '../../core/approvals/rerouting.js';
import { APPROVER_RULES } from '../../core/approvals/rules/flows.js';
import { requireStep } from '../../core/approvals/store.js';
import { saveDraft } from '../../core/claims/drafts.js';
import { submitClaim } from '../../core/claims/lifecycle.js';
import { requireClaim } from '../../core/claims/records.js';
import { createTemplate, listTemplateNames } from '../../core/claims/templates.js';
import { Refusal } from '../../core/common/errors.js';
import { departments } from '../../core/company/groups.js';
import { createDepartment, findDepartmentHeadId, updateDepartment } from '../../core/people/departments.js';
import { editEmployee } from '../../core/people/edits.js';
import { createCompany } from '../../core/people/newCompany.js';
import { createEmployee, updateEmployee } from '../../core/people/employees.js';
import { findEmployee } from '../../core/people/records.js';
import { isWorking } from '../../core/people/rules.js';
import { requestChange } from '../../core/profile/requests.js';
import { templateBody } from '../../sample/claims.js';
import { describeOnEachDatabase } from '../support/suite.js';

const HEADCOUNT = 5;
const someone = fc.nat(HEADCOUNT - 1);
const role = fc.constantFrom('employee', 'approver', 'admin');
const step = fc.record({
  approverRule: fc.constantFrom(...APPROVER_RULES),
  above: fc.constantFrom(null, '4', '8'),
});
const rules = fc.array(step, { minLength: 1, maxLength: 4 });

// Each is tried by `one`, often about `other`. Whatever the product refuses changes nothing.
const DEEDS = {
  // Two emails between everyone, so that some final approvals are refused.
  askForEmail: (ctx, { pick }) =>
    requestChange(ctx, { section: 'particulars', after: { email: `${pick % 2}@example.com` } }),
  ask: (ctx) => requestChange(ctx, { section: 'family', after: { name: 'Bo', relationship: 'child' } }),
  async approve(ctx, { pick }) {
    const { items } = await listQueue(ctx, {});
    if (items.length === 0) return;
    await decide(ctx, await requireStep(ctx, items[pick % items.length].id), { decision: 'approved' });
  },
  async reassign(ctx, { other, pick }) {
    const { items } = await listOpenSteps(ctx, {});
    if (items.length > 0) await reassign(ctx, items[pick % items.length].id, { approverId: other.id });
  },
  async claim(ctx, { pick }) {
    const [{ id: templateId }] = await listTemplateNames(ctx);
    const items = [{ date: '2025-03-03', amount: String(pick + 1), description: 'Taxi' }];
    const draft = await saveDraft(ctx, { templateId, items });
    const { trail } = await submitClaim(ctx, await requireClaim(ctx, draft.id));
    const { steps } = (await listFlows(ctx)).items.find(({ module }) => module === 'claim');
    const rulesOf = (list) => list.map(({ approverRule }) => approverRule);
    assert.deepEqual(rulesOf(trail), rulesOf(steps.filter(({ above = 0 }) => above <= pick)));
  },
  async setFlow(ctx, { other, flow }) {
    const steps = flow.map(({ approverRule }) => ({
      approverRule,
      approverId: approverRule === 'person' ? other.id : undefined,
    }));
    await saveFlow(ctx, 'profile', { steps });
    await saveFlow(ctx, 'claim', {
      steps: steps.map((one, index) => ({ ...one, above: flow[index + 1]?.above })),
    });
  },
  setHead: async (ctx, { other, pick }) =>
    updateDepartment(ctx, (await departments.list(ctx))[0].id, { headId: pick % 4 ? other.id : null }),
  setDepartment: async (ctx, { other, pick }) =>
    editEmployee(ctx, other.id, { departmentId: (await departments.list(ctx))[pick % 2]?.id ?? null }),
  nameDeputy: (ctx, { other }) =>
    nameDeputy(ctx, { deputyId: other.id, startDate: '2020-01-01', endDate: '2199-01-01' }),
  setManager: (ctx, { other, pick }) =>
    updateEmployee(ctx, other, { approverId: pick % 4 ? ctx.caller.id : null }),
  setRole: (ctx, { other, newRole }) => updateEmployee(ctx, other, { role: newRole }),
  toggleActive: (ctx, { other }) => updateEmployee(ctx, other, { active: !other.active }),
  toggleDocumentsOnly: (ctx, { other }) =>
    updateEmployee(ctx, other, { documentsOnly: !other.documentsOnly }),
};

const deed = fc.record({
  name: fc.constantFrom(...Object.keys(DEEDS), 'ask', 'claim', 'approve', 'approve', 'approve', 'setRole'),
  one: someone,
  other: someone,
  pick: fc.nat(11),
  newRole: role,
  flow: rules,
});

const hires = fc.array(fc.record({ role, manager: fc.option(someone) }), {
  minLength: HEADCOUNT - 1,
  maxLength: HEADCOUNT - 1,
});

async function hireAll(ctx, staff) {
  const details = { code: ctx.newId(), name: 'Acme', timezone: 'UTC', currency: 'USD' };
  const ids = [
    (await createCompany(ctx, { ...details, adminName: 'Ada', adminEmail: 'ada@example.com' })).id,
  ];
  ctx.actAs({ company: ctx.company, caller: await findEmployee(ctx, ids[0]) });
  await createTemplate(ctx, templateBody());
  const { id: departmentId } = await createDepartment(ctx, { name: 'Sales', headId: ids[0] });
  for (const [index, hire] of staff.entries()) {
    const names = { fullName: `Person ${index}`, email: `person${index}@example.com` };
    ids.push(
      (
        await createEmployee(ctx, {
          ...names,
          departmentId,
          role: hire.role,
          approverId: ids[hire.manager] ?? null,
        })
      ).id,
    );
  }
  return { company: ctx.company, ids };
}

/** Unless it was reassigned, a step is with whom its rule points to today, or with the admins if they cannot decide. */
async function assertFollowsItsRule(ctx, stepId, staff) {
  const { approval, step: open } = await requireStep(ctx, stepId);
  if (open.chosenId) return;
  const personWith = (id) => staff.find((person) => person.id === id);
  const requester = personWith(approval.requesterId);
  const pointedTo = personWith(
    {
      direct_manager: requester.approverId,
      managers_manager: personWith(requester.approverId)?.approverId,
      department_head: await findDepartmentHeadId(ctx, requester),
    }[open.approverRule],
  );
  const canDecide = isWorking(pointedTo) && pointedTo.role !== 'employee' && pointedTo !== requester;
  assert.equal(open.approverId, canDecide ? pointedTo.id : null, open.approverRule);
}

/** Answers how many open items it checked. */
async function assertNothingStalls(ctx, ids) {
  const { company } = ctx;
  const staff = await Promise.all(ids.map((id) => findEmployee(ctx, id)));
  const admins = staff.filter((person) => isWorking(person) && person.role === 'admin');
  const holders = new Map((await listOpenSteps(ctx, { limit: 200 })).items.map(({ id }) => [id, 0]));
  for (const caller of staff) {
    ctx.actAs({ company, caller });
    for (const { id, requesterId } of (await listQueue(ctx, { limit: 200 })).items) {
      assert.ok(holders.has(id), 'A closed step is in a queue.');
      assert.ok(isWorking(caller) && caller.role !== 'employee', 'A step is with someone who cannot decide.');
      if (requesterId === caller.id) assert.deepEqual(admins, [caller], 'Someone holds their own request.');
      holders.set(id, holders.get(id) + 1);
    }
  }
  assert.ok(![...holders.values()].includes(0), 'An open item is in no queue.');
  for (const id of holders.keys()) await assertFollowsItsRule(ctx, id, staff);
  return holders.size;
}

describeOnEachDatabase(
  'approvals under random reporting lines, flows and staff changes',
  (server, database) => {
    async function perform(company, ids, { name, one, other, ...details }) {
      try {
        await server.application.write({ company, kind: 'test', action: 'employee_changed' }, async (ctx) => {
          ctx.actAs({ company, caller: await findEmployee(ctx, ids[one]) });
          if (isWorking(ctx.caller))
            await DEEDS[name](ctx, { ...details, other: await findEmployee(ctx, ids[other]) });
        });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        assert.ok(
          name === 'approve' || error.code !== 'email_taken',
          'An item blocked a change to the staff.',
        );
      }
    }

    it('always leaves every open item with someone who may decide it', async () => {
      let checked = 0;
      const property = fc.asyncProperty(
        hires,
        rules,
        fc.array(deed, { minLength: 25, maxLength: 40 }),
        async (staff, flow, deeds) => {
          const { company, ids } = await server.application.write(
            { kind: 'test', action: 'employee_added' },
            (ctx) => hireAll(ctx, staff),
          );
          for (const next of [{ name: 'setFlow', one: 0, other: 0, flow }, ...deeds]) {
            await perform(company, ids, next);
            checked += await assertNothingStalls(server.application.reading({ company }), ids);
          }
        },
      );
      await fc.assert(property, { seed: 20270106, numRuns: database === 'sqlite' ? 80 : 10 });
      assert.ok(checked > 200, `Only ${checked} open items were seen.`);
    });
  },
);
