import { weekOf, weekValuesOf } from './terms';

const TEXT_FIELDS = [
  'fullName',
  'email',
  'employeeNumber',
  'jobTitle',
  'phone',
  'address',
  'dateOfBirth',
  'joinDate',
  'endDate',
  'approverId',
  'regionId',
  'departmentId',
];

export const formValuesOf = (employee, company) => ({
  ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, employee?.[field] ?? ''])),
  nationalId: '',
  role: employee?.role ?? 'employee',
  permissions: employee?.permissions ?? [],
  siteIds: employee?.siteIds ?? [],
  ...weekValuesOf(employee, company),
});

export const fieldsOf = (values) => ({
  ...Object.fromEntries([...TEXT_FIELDS, 'nationalId'].map((field) => [field, values[field].trim() || null])),
  role: values.role,
  permissions: values.permissions,
  siteIds: values.siteIds,
  ...weekOf(values),
});
