import assert from 'node:assert/strict';
import { decideItem, findInQueue, staffedCompany } from './company.js';

/**
 * A company with a manager, their report, and a type "Annual" made from `type`. The calls act for that
 * report and type unless told otherwise. The clock stops at `now`, which is 1 February 2027 in Singapore.
 */
export async function leaveScene(
  server,
  { type = { defaultDays: 10 }, now = '2027-02-01T01:00:00Z', joinDate = '2020-01-06' } = {},
) {
  await server.setTime(now);
  const company = await staffedCompany(server);
  const { admin, manager, employee } = company;
  const employ = (terms) => admin.patch(`/employees/${employee.id}`, terms);
  await employ({ joinDate });
  const addType = (fields) =>
    admin.post('/leave/types', { name: 'Annual', allowHalfDay: true, requiresAttachment: false, ...fields });
  const annual = await addType(type);
  const asking = (startDate, endDate = startDate, more = {}) => ({
    leaveTypeId: annual.id,
    startDate,
    endDate,
    ...more,
  });
  const own = { employeeId: employee.id, leaveTypeId: annual.id };

  const scene = {
    ...company,
    annual,
    own,
    addType,
    asking,
    employ,
    apply: (...request) => employee.post('/leave/requests', asking(...request)),
    tryToApply: (...request) => employee.try.post('/leave/requests', asking(...request)),
    decide: ({ id }, decision = 'approved') =>
      decideItem(manager, id, decision, decision === 'rejected' ? 'Not then' : undefined),
    async take(...request) {
      const applied = await scene.apply(...request);
      await scene.decide(applied);
      return applied;
    },
    cancel: ({ id }) => employee.post(`/leave/requests/${id}/cancel`),
    read: ({ id }) => employee.get(`/leave/requests/${id}`),
    entitle: (year, entitledDays, carriedDays = 0) =>
      admin.put('/leave/entitlements', { ...own, year, entitledDays, carriedDays }),
    shownFor: async (item) => (await manager.get(`/approvals/${(await findInQueue(manager, item)).id}`)).item,
    balanceOn: async (date) => (await employee.get(`/leave/balances?asOf=${date}`)).items[0],
    balance: async (year = 2027, person = employee, { id } = annual) =>
      (await person.get(`/leave/balances?year=${year}`)).items.find(({ leaveTypeId }) => leaveTypeId === id),
  };
  return scene;
}

/** Compares only the keys that `expected` names. */
export const assertHas = (actual, expected) =>
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);
