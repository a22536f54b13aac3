/** `{employee, endDate}`, also for a review. A listener refuses a date that its records contradict, and changes nothing. */
export const END_DATE_PROPOSED = 'endDateProposed';

/**
 * `{before, after, keepsPast?}`: one person's change is about to be stored. A listener may refuse it. With
 * `keepsPast`, it must leave the days before today as they are.
 */
export const EMPLOYEE_CHANGING = 'employeeChanging';

/** `[{before, after}]` were stored, by a form or an import. `before` is null for a new hire. */
export const STAFF_CHANGED = 'staffChanged';

/** `{id}`: a department has another head, or none. */
export const DEPARTMENT_HEAD_CHANGED = 'departmentHeadChanged';
