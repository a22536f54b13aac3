export const NINE_TO_SIX = { start: '09:00', end: '18:00', breakMinutes: 60 };

export const MORNING = { start: '09:00', end: '13:00', leaveDays: 0.5 };

/** A schedule's seven days: this shift from Monday to Friday, and then the weekend's. */
export const weekOf = (shift, saturday = null, sunday = null) => [...Array(5).fill(shift), saturday, sunday];
