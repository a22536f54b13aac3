// What other features may use of attendance.
export { filterUnended, readDayFigures } from './dayFigures.js';
export { listMissingClockOuts, readHours } from './days.js';
