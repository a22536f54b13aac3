import { addDays } from '../../core/common/dates.js';

export async function seed({ admin, manager, employee, colleagues, today }) {
  await admin.patch(`/employees/${admin.id}`, { employeeNumber: 'E100', joinDate: '2018-03-01' });
  for (const [index, { id }] of [manager, employee, ...colleagues].entries()) {
    await admin.patch(`/employees/${id}`, {
      phone: `+65 5550 01${10 + index}`,
      dateOfBirth: `${1981 + 2 * index}-0${9 - index}-${11 + index}`,
    });
  }
  const add = (fields) => admin.post('/employees', { approverId: manager.id, ...fields });
  await add({
    fullName: 'Noor Aziz',
    email: 'noor.aziz@example.com',
    employeeNumber: 'E120',
    joinDate: addDays(today, 7),
  });
  await add({
    fullName: 'Tomás Silva',
    email: 'tomas.silva@example.com',
    employeeNumber: 'E099',
    joinDate: '2018-06-04',
    endDate: addDays(today, -40),
    documentsOnly: true,
  });
}
