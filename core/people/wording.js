import { describeDate } from '../common/dates.js';

export const auditActions = {
  employee_added: 'Added an employee',
  employee_changed: 'Changed an employee',
  employee_rehired: 'Rehired an employee',
  department_added: ({ name }) => `Added the department ${name}`,
  department_changed: ({ name }) => `Changed the department ${name}`,
  roster_changed: ({ from, to }) =>
    `Changed the roster for ${[...new Set([from, to])].map(describeDate).join(' to ')}`,
  staff_imported: 'Imported staff',
  codes_exported: 'Exported one-time codes',
  code_issued: 'Issued a one-time code',
  code_mailed: 'Had a one-time code mailed',
  code_issued_by_command: 'Issued a one-time code from the command line',
};
