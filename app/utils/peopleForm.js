const TEXT_FIELDS = [
  'fullName',
  'email',
  'employeeNumber',
  'phone',
  'address',
  'dateOfBirth',
  'joinDate',
  'endDate',
  'approverId',
  'workStart',
];

export const formValuesOf = (employee, company) => ({
  ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, employee?.[field] ?? ''])),
  nationalId: '',
  role: employee?.role ?? 'employee',
  permissions: employee?.permissions ?? [],
  siteIds: employee?.siteIds ?? [],
  hasOwnWorkdays: Boolean(employee?.workdays),
  workdays: employee?.workdays ?? company.workdays,
});

const fieldsOf = (values) => ({
  ...Object.fromEntries([...TEXT_FIELDS, 'nationalId'].map((field) => [field, values[field].trim() || null])),
  role: values.role,
  permissions: values.permissions,
  siteIds: values.siteIds,
  workdays: values.hasOwnWorkdays ? values.workdays : null,
});

/** Only what was edited is sent, so a change that someone else made meanwhile is not written over. */
export function changedFields(values, openedWith) {
  const original = fieldsOf(openedWith);
  return Object.fromEntries(
    Object.entries(fieldsOf(values)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(original[field]),
    ),
  );
}
