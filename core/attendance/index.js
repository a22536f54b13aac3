// What other features may use of attendance.
export { readDayFigures } from './dayFigures.js';
export { listMissingClockOuts, readHours } from './days.js';
