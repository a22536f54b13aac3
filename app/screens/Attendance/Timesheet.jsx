import DayCard from '../../components/Attendance/DayCard';
import WeekCard from '../../components/Attendance/WeekCard';
import WeekPager from '../../components/Attendance/WeekPager';
import { Banner, Card, ListRow, QueryView, Screen, Stack } from '../../components/common';
import useTimesheet from '../../hooks/attendance/useTimesheet';

function Week({ sheet, today, pressOf }) {
  const days = sheet.days.filter(
    (day) => day.date <= today || day.pairs.length > 0 || day.leave || day.holiday,
  );
  return (
    <>
      <WeekCard week={sheet} today={today} />
      {days.some(({ closed }) => closed) && (
        <Banner
          tone="neutral"
          icon="lock-closed"
          message="Closed days are fixed for payroll. You can still correct them, and the difference goes into the next period."
        />
      )}
      <Stack gap="sm">
        {days.map((day) => (
          <DayCard key={day.date} day={day} today={today} pressOf={pressOf} />
        ))}
      </Stack>
    </>
  );
}

export default function Timesheet({ navigation, route }) {
  const { query, week, today, isOwn, pressOf, withQueued, showWeek, addShift } = useTimesheet(route.params);
  const actions = (
    <Card divided>
      <ListRow
        icon="add"
        title="Add a missing shift"
        subtitle="To correct a shift that is here, tap it"
        onPress={addShift}
      />
      {isOwn && (
        <ListRow
          icon="create-outline"
          title="Your corrections"
          onPress={() => navigation.navigate('TimeCorrections')}
        />
      )}
    </Card>
  );

  return (
    <Screen width="form" onRefresh={query.refetch}>
      <WeekPager week={week} today={today} onChange={showWeek} />
      <QueryView query={query}>
        {(sheet) => <Week sheet={withQueued(sheet)} today={today} pressOf={pressOf} />}
      </QueryView>
      {actions}
    </Screen>
  );
}
