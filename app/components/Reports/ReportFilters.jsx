import { GROUPING_TITLES } from '../../../core/reports/rules/catalogue';
import { SPACING } from '../../constants';
import useGroups from '../../hooks/terms/useGroups';
import { useLeaveTypesQuery } from '../../services/api/leave';
import { dotted } from '../../utils/format';
import { Card, DateField, Grid, PeriodChips, Row, SelectField, Stack, Text } from '../common';
import EmployeeFilters from '../People/EmployeeFilters';

const PERIODS = ['This month', 'Last month', 'This year', 'Last year'];
const NO_FILTERS = { departmentId: undefined, regionId: undefined, approverId: undefined };

const toOption = ({ id, name }) => ({ value: id, label: name });

export default function ReportFilters({ report, today, params, filters, problems, change, everyone }) {
  const groups = useGroups();
  const { data: types = [] } = useLeaveTypesQuery(undefined, { skip: !report.byLeaveType });
  const bind = (name) => ({
    value: params[name],
    error: problems[name],
    onChange: (value) => change({ [name]: value }),
  });
  const groupings = report.groupings
    .filter((by) => by !== 'department' || groups.departmentId.length > 0)
    .map((by) => ({ value: by === report.groupings[0] ? '' : by, label: GROUPING_TITLES[by] }));

  return (
    <Stack gap="sm">
      {!report.onOneDate && <PeriodChips names={PERIODS} today={today} value={params} onChange={change} />}
      <Card gap="xs" style={{ paddingBottom: SPACING.xs }}>
        <Grid minWidth={145}>
          {report.onOneDate && <DateField label="On" {...bind('asOf')} />}
          {!report.onOneDate && <DateField label="First day" {...bind('from')} />}
          {!report.onOneDate && <DateField label="Last day" min={params.from} {...bind('to')} />}
          {report.byLeaveType && (
            <SelectField
              label="Leave type"
              placeholder="All"
              options={types.map(toOption)}
              {...bind('leaveTypeId')}
            />
          )}
          {groupings.length > 1 && (
            <SelectField
              label="Group by"
              options={groupings}
              {...bind('by')}
              value={params.by === report.groupings[0] ? '' : params.by}
            />
          )}
        </Grid>
        <Row justify="space-between" wrap gap="none">
          <Text variant="label" tone="secondary">
            {dotted([
              everyone,
              groups.nameOf(filters.departmentId),
              groups.nameOf(filters.regionId),
              filters.approverId && 'One manager’s reports',
            ])}
          </Text>
          <EmployeeFilters
            groups={{ ...groups, scheduleId: [] }}
            filters={filters}
            count={Object.values(filters).filter(Boolean).length}
            onChange={(chosen) => change({ ...NO_FILTERS, ...chosen })}
          />
        </Row>
      </Card>
    </Stack>
  );
}
