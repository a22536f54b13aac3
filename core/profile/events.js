/** `{employeeId, changeId, sectionName}`: a change to a sensitive field was applied. */
export const SENSITIVE_FIELD_CHANGED = 'sensitiveFieldChanged';
