/** `{before, after}`: one person's edit has passed the checks here and is about to be stored. A listener may refuse it. */
export const EMPLOYEE_CHANGING = 'employeeChanging';

/** `[{before, after}]` were stored, by a form or an import. `before` is null for a new hire. */
export const STAFF_CHANGED = 'staffChanged';
