// With the start date in these indexes, a read about past dates skips later requests without fetching them.
export default async function leaveByDates({ createIndex, dropIndex }) {
  await dropIndex('leaveByEnd');
  await createIndex('leaveByEnd', 'leaveRequests', ['employeeId', 'endDate', 'startDate']);
  await dropIndex('leaveByStatus');
  await createIndex('leaveByStatus', 'leaveRequests', ['companyId', 'status', 'endDate', 'id', 'startDate']);
}
