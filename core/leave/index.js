// What other features may use of leave.
export { planBalanceChanges, saveBalanceChanges } from './balanceChanges.js';
export { readBalancesOf } from './balances.js';
export { findOverdrafts } from './joinDates.js';
export { listLeaveTaken, readApprovedLeave } from './presence.js';
export { listLeaveTypes, requireTypeAmong, withStatus } from './records.js';
