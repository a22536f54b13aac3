/** On the staff today: neither deactivated nor left with documents-only access. */
export const isWorking = (person) => Boolean(person?.active && !person.documentsOnly);

const hasRole =
  (...roles) =>
  (person) =>
    isWorking(person) && roles.includes(person.role);

const isAdmin = hasRole('admin');
const isApprover = hasRole('approver', 'admin');

/** What an admin can give to anyone on the staff, whatever their role. */
export const GRANTABLE_PERMISSIONS = ['finance', 'payroll'];

const isGranted = (permission) => (person) =>
  isAdmin(person) || (isWorking(person) && Boolean(person.permissions?.includes(permission)));

const isFinance = isGranted('finance');
const isPayroll = isGranted('payroll');

/** `anyone` needs no token, and `signedIn` also admits documents-only leavers. */
const HOLDERS = {
  anyone: () => true,
  signedIn: (person) => Boolean(person?.active || person?.documentsOnly),
  employee: isWorking,
  approver: isApprover,
  finance: isFinance,
  payroll: isPayroll,
  approverOrPayroll: (person) => isApprover(person) || isPayroll(person),
  approverOrFinance: (person) => isApprover(person) || isFinance(person),
  console: (person) => isFinance(person) || isPayroll(person),
  admin: isAdmin,
};

export const isPermission = (name) => Object.hasOwn(HOLDERS, name);

/** Whether an employee holds a permission. Routes, use cases and screens all ask here. */
export function can(person, permission) {
  if (!isPermission(permission)) throw new Error(`There is no permission "${permission}".`);
  return HOLDERS[permission](person);
}

export const permissionsOf = (person) => Object.keys(HOLDERS).filter((permission) => can(person, permission));

export const losesPermission = (before, after) =>
  Object.values(HOLDERS).some((holds) => holds(before) && !holds(after));
