// What features may use of approvals. Each also exports `approvalKinds` from its operations.js.
export { stepsFor } from './flows.js';
export { countStepsOlderThan, filterHeldSteps, listHeldAsDeputy } from './heldSteps.js';
export { openApproval, recordAdminAction, updateApprovalSummary, withdrawApproval } from './lifecycle.js';
export { listQueue, readItemAsOf } from './queue.js';
export { handOverSteps } from './rerouting.js';
export {
  canSeeItem,
  filterVisibleIds,
  isDeciding,
  listOpenItems,
  readDeciderIds,
  readTrail,
  requireVisible,
  standsInToday,
  trailOf,
  withTrail,
} from './trail.js';
export { APPROVAL_MOVED } from './store.js';
