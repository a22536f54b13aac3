// What other features may use of leave.
export { listApprovedLeave, listApprovedLeaveOn } from './presence.js';
