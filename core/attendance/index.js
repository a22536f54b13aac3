// What other features may use of attendance.
export { readHours } from './days.js';
