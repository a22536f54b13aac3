export const auditActions = {
  employee_added: 'Added an employee',
  employee_changed: 'Changed an employee',
  staff_imported: 'Imported staff',
  codes_exported: 'Exported one-time codes',
  code_issued: 'Issued a one-time code',
  code_issued_by_command: 'Issued a one-time code from the command line',
};
