// What other features may use of attendance.
export { listMissingClockOuts, readHours } from './days.js';
