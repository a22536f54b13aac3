export async function createRecords({ admin, employee }) {
  const fullName = 'Gone Forgood';
  const { id } = await admin.post('/employees', { fullName, email: 'gone@example.com', role: 'employee' });
  await admin.patch(`/employees/${id}`, { active: false });
  return {
    'GET /employees/:id/data/link': { as: admin, params: { id: employee.id } },
    'GET /personal-data/:id/:copy': { as: employee, params: { id: employee.id, copy: 'own' } },
    'POST /employees/:id/erase': { as: admin, params: { id }, body: { fullName } },
  };
}
