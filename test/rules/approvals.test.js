import assert from 'node:assert/strict';
import { it } from 'node:test';
import { flowInForce } from '../../core/approvals/rules/flows.js';
import { chooseHolders } from '../../core/approvals/rules/routing.js';
import { CLAIM_FLOW } from '../../core/claims/rules/flow.js';
import { LEAVE_FLOW } from '../../core/leave/rules/flow.js';
import { PROFILE_FLOW } from '../../core/profile/rules.js';

const DATES = { startDate: '2030-06-10', endDate: '2030-06-11' };
const person = (id, deputyId) => ({
  id,
  fullName: id,
  deputy: deputyId && { id: deputyId, fullName: deputyId, ...DATES },
});

const holdersAmong = (candidates, earlierApproverIds = []) =>
  chooseHolders({ candidates, requesterId: 'eli', earlierApproverIds }).holders;

it('gives every kind one step where no flow is set, and a time correction always', () => {
  const rulesOf = (flows, module) => flowInForce(flows, module).steps.map(({ approverRule }) => approverRule);
  assert.deepEqual(
    [LEAVE_FLOW, CLAIM_FLOW, PROFILE_FLOW].map((module) => rulesOf([], module)),
    [['direct_manager'], ['direct_manager'], ['admin']],
  );
  const leaveFlow = { module: 'leave', section: null, steps: [{ approverRule: 'admin' }] };
  assert.deepEqual(rulesOf([leaveFlow], undefined), ['direct_manager']);
});

it('adds a deputy for their dates, unless they asked, approved earlier or hold the step anyway', () => {
  assert.deepEqual(holdersAmong([person('mei', 'ola')]), [
    { id: 'mei' },
    { id: 'ola', forId: 'mei', ...DATES },
  ]);
  assert.deepEqual(holdersAmong([person('mei', 'eli')]), [{ id: 'mei' }]);
  assert.deepEqual(holdersAmong([person('mei', 'ola')], ['ola']), [{ id: 'mei' }]);
  assert.deepEqual(holdersAmong([person('ada', 'bo'), person('bo')]), [{ id: 'ada' }, { id: 'bo' }]);
});
