import { addDays, eachDate } from '../../../core/common/dates';
import DayCounts from '../../components/Away/DayCounts';
import PersonDays, { AbsenceMark } from '../../components/Away/PersonDays';
import { Chips, Icon, Pager, QueryList, QueryView, Screen, Skeleton, Text } from '../../components/common';
import Legend from '../../components/Leave/Legend';
import useAwayGrid from '../../hooks/leave/useAwayGrid';
import { formatDateRange, formatDay, formatMonth, plural } from '../../utils/format';

const COVERS = {
  team: (name, isOwn) =>
    isOwn ? 'you, your manager, your peers and your reports' : `${name}, their manager, peers and reports`,
  reports: (name, isOwn) => (isOwn ? 'you and those who report to you' : `${name} and their reports`),
  department: (name) => `everyone in the ${name} department`,
  region: (name) => `everyone in the ${name} region`,
  company: (name) => `everyone at ${name} today`,
};

function describeRows({ awayOn, awayOnly }) {
  if (awayOn) return ` Those away on ${formatDay(awayOn)} are listed.`;
  return awayOnly ? ' Those with leave are listed.' : '';
}

const legendOf = (days) => [
  { label: 'Away', mark: <AbsenceMark /> },
  { label: 'Pending, not counted', mark: <AbsenceMark pending /> },
  ...days
    .filter(({ holiday }) => holiday)
    .map(({ date, holiday }) => ({
      label: `${formatDay(date)}: ${holiday}`,
      mark: <Icon name="sunny" size="xs" tone="info" />,
    })),
];

export default function WhoIsAway() {
  const grid = useAwayGrid();
  const { from, to, unit, scope, scopes, awayOn, counts, rows } = grid;
  const days = counts.currentData?.days ?? eachDate(from, to).map((date) => ({ date }));

  return (
    <Screen scroll={false} gap="sm">
      {scopes.length > 1 && (
        <Chips
          label="Whom to show"
          options={scopes}
          value={grid.groupId ?? scope}
          onChange={grid.chooseScope}
        />
      )}
      <Pager
        title={unit === 'month' ? formatMonth(from) : formatDateRange(from, to)}
        unit={unit}
        onPrevious={() => grid.showDate(addDays(from, -1))}
        onNext={() => grid.showDate(addDays(to, 1))}
      />
      <DayCounts days={days} today={grid.today} selected={awayOn} onSelect={grid.toggleDay} />
      <QueryList
        query={rows}
        keyOf={({ employeeId }) => employeeId}
        renderItem={(person) => <PersonDays person={person} days={days} />}
        onRefresh={() => Promise.all([rows.refetch(), counts.refetch()])}
        header={
          <QueryView query={counts} skeleton={<Skeleton height={18} />}>
            {({ name, peopleCount }) => (
              <Text variant="label" tone="secondary">
                {`Covers ${plural(peopleCount, 'person', 'people')}: ${COVERS[scope](name, !grid.employeeId)}.${describeRows(grid)}`}
              </Text>
            )}
          </QueryView>
        }
        footer={<Legend entries={legendOf(days)} />}
        empty={{
          icon: 'people-outline',
          title: 'None of them is on leave',
          message: awayOn ? `Choose the day again to see the whole ${unit}.` : `Try another ${unit}.`,
        }}
      />
    </Screen>
  );
}
