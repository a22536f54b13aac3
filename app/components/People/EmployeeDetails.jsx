import useGroups from '../../hooks/terms/useGroups';
import useSession from '../../hooks/useSession';
import { useSitesQuery } from '../../services/api/attendance';
import { formatDate, formatWeekdays } from '../../utils/format';
import { permissionNames, roleName } from '../../utils/peopleWording';
import { Card, DetailRow, Section, Stack } from '../common';

export default function EmployeeDetails({ employee }) {
  const { company } = useSession();
  const { nameOf } = useGroups();
  const { regionId, departmentId, scheduleId } = employee;
  const { data: sites = [] } = useSitesQuery();
  const siteNames = sites.filter(({ id }) => employee.siteIds.includes(id)).map(({ name }) => name);

  return (
    <Stack gap="xxl">
      <Section title="Employment">
        <Card divided>
          <DetailRow label="Employee number" value={employee.employeeNumber} />
          {!!employee.jobTitle && <DetailRow label="Job title" value={employee.jobTitle} />}
          <DetailRow
            label="Role"
            value={[roleName(employee.role), ...permissionNames(employee)].join(', ')}
          />
          <DetailRow label="Manager" value={employee.approverName} />
          <DetailRow label="Join date" value={formatDate(employee.joinDate)} />
          {!!employee.endDate && <DetailRow label="End date" value={formatDate(employee.endDate)} />}
          {!!regionId && <DetailRow label="Region" value={nameOf(regionId)} />}
          {!!departmentId && <DetailRow label="Department" value={nameOf(departmentId)} />}
          {!!scheduleId && <DetailRow label="Schedule" value={nameOf(scheduleId)} />}
          {!scheduleId && (
            <DetailRow label="Working days" value={formatWeekdays(employee.workdays ?? company.workdays)} />
          )}
          {!scheduleId && <DetailRow label="Start time" value={employee.workStart ?? company.workStart} />}
          <DetailRow label="Sites" value={employee.siteIds.length > 0 ? siteNames.join(', ') : 'All sites'} />
        </Card>
      </Section>
      <Section title="Personal">
        <Card divided>
          <DetailRow label="Phone" value={employee.phone} />
          <DetailRow label="Date of birth" value={formatDate(employee.dateOfBirth)} />
          <DetailRow label="National ID" value={employee.nationalIdMasked} />
          <DetailRow label="Address" value={employee.address} />
        </Card>
      </Section>
    </Stack>
  );
}
