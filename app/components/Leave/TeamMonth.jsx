import { useState } from 'react';
import { SPACING } from '../../constants';
import { formatLongDate, formatMonth } from '../../utils/format';
import { Avatar, Card, Columns, Icon, ListRow, MonthGrid, Row, Section, Text } from '../common';
import AbsenceRow from './AbsenceRow';
import CalendarCard from './CalendarCard';

const FACES_SHOWN = 2;

const awayOn = (people, day) =>
  people
    .map((person) => ({ ...person, dates: person.dates.filter(({ date }) => date === day) }))
    .filter(({ dates }) => dates.length > 0);

function Faces({ people }) {
  const shown = people.length > FACES_SHOWN ? people.slice(0, FACES_SHOWN - 1) : people;
  return (
    <Row gap={1}>
      {shown.map(({ employeeId, fullName, dates }) => (
        <Avatar key={employeeId} name={fullName} size={20} tone={dates[0].pending ? 'warning' : 'accent'} />
      ))}
      {shown !== people && (
        <Text variant="caption" tone="accent">
          +{people.length - shown.length}
        </Text>
      )}
    </Row>
  );
}

export default function TeamMonth({
  team: { people, holidays, daysOff, withoutPeers },
  month,
  onMonthChange,
  today,
}) {
  const [picked, setPicked] = useState(null);
  const day = picked?.startsWith(month) ? picked : null;
  const holidayOn = (date) => holidays.find((holiday) => holiday.date === date);
  const listed = day ? awayOn(people, day) : people;

  const renderDay = (date) => {
    const away = awayOn(people, date);
    if (away.length > 0) return <Faces people={away} />;
    return holidayOn(date) && <Icon name="sunny" size="xs" tone="info" />;
  };
  const describeDay = (date) =>
    [holidayOn(date)?.name, ...awayOn(people, date).map(({ fullName }) => `${fullName} away`)]
      .filter(Boolean)
      .join(', ');

  return (
    <Columns weights={[3, 2]}>
      <CalendarCard style={{ paddingBottom: SPACING.sm }}>
        <MonthGrid
          {...{ month, onMonthChange, today, renderDay, describeDay }}
          selected={day}
          onSelect={(date) => setPicked(date === day ? null : date)}
          isMuted={(date) => daysOff.includes(date)}
        />
      </CalendarCard>
      <Section
        title={day ? formatLongDate(day) : `Away in ${formatMonth(month)}`}
        description={withoutPeers && 'You, your manager and those who report to you'}
        action={day ? { title: 'Whole month', onPress: () => setPicked(null) } : undefined}
      >
        <Card divided>
          {listed.length === 0 && <ListRow icon="people-outline" title="Nobody is on leave" />}
          {listed.map((person) => (
            <AbsenceRow key={person.employeeId} person={person} />
          ))}
          {holidays
            .filter(({ date }) => !day || date === day)
            .map(({ date, name }) => (
              <ListRow
                key={date + name}
                icon="sunny"
                tone="info"
                title={name}
                subtitle={formatLongDate(date)}
              />
            ))}
        </Card>
      </Section>
    </Columns>
  );
}
