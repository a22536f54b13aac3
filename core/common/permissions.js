/** On the staff today: neither deactivated nor left with documents-only access. */
export const isWorking = (person) => Boolean(person?.active && !person.documentsOnly);

const hasRole =
  (...roles) =>
  (person) =>
    isWorking(person) && roles.includes(person.role);

/** `anyone` needs no token, and `signedIn` also admits documents-only leavers. */
const HOLDERS = {
  anyone: () => true,
  signedIn: (person) => Boolean(person?.active || person?.documentsOnly),
  employee: isWorking,
  approver: hasRole('approver', 'admin'),
  admin: hasRole('admin'),
};

export const isPermission = (name) => Object.hasOwn(HOLDERS, name);

/** Whether an employee holds a permission. Routes, use cases and screens all ask here. */
export function can(person, permission) {
  if (!isPermission(permission)) throw new Error(`There is no permission "${permission}".`);
  return HOLDERS[permission](person);
}

export const losesPermission = (before, after) =>
  Object.values(HOLDERS).some((holds) => holds(before) && !holds(after));
