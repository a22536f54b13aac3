import ClockButtons from '../../components/Attendance/ClockButtons';
import ClockNotices from '../../components/Attendance/ClockNotices';
import History from '../../components/Attendance/History';
import StatusCard from '../../components/Attendance/StatusCard';
import WeekChart from '../../components/Attendance/WeekChart';
import Whereabouts from '../../components/Attendance/Whereabouts';
import { Card, Columns, ListRow, Screen, Stack } from '../../components/common';
import { PickingError } from '../../components/Files';
import ComingShifts from '../../components/Terms/ComingShifts';
import { SPACING } from '../../constants';
import useAttendance from '../../hooks/attendance/useAttendance';
import useLayout from '../../hooks/useLayout';
import useSession from '../../hooks/useSession';

export default function Attendance({ navigation }) {
  const { isWide } = useLayout();
  const { isApprover } = useSession();
  const attendance = useAttendance();
  const { clock, position, place, week, wantsSelfie, busyWith, correct, correctFailed } = attendance;
  const buttons = (
    <ClockButtons clock={clock} busyWith={busyWith} wantsSelfie={wantsSelfie} onPunch={attendance.punch} />
  );

  return (
    <Screen footer={!isWide && buttons} onRefresh={attendance.refresh}>
      <Columns gap={isWide ? 'xxl' : 'md'}>
        <Stack gap="md">
          <StatusCard
            clock={clock}
            week={week}
            isLoading={attendance.isLoading}
            showServerTime={attendance.showServerTime}
          >
            {isWide && buttons}
          </StatusCard>
          <PickingError error={attendance.error} />
          <ClockNotices
            clock={clock}
            isBusy={!!busyWith}
            onCorrect={correct}
            onCorrectFailed={correctFailed}
          />
          <Whereabouts
            clock={clock}
            onRecordArrival={attendance.recordArrival}
            position={position}
            place={place}
            wantsSelfie={wantsSelfie}
            onCorrect={correct}
          />
        </Stack>
        <Stack gap="xl">
          <ComingShifts />
          <Card divided>
            <ListRow
              icon="calendar-outline"
              title="Timesheet"
              subtitle="Your hours by week, and corrections"
              onPress={() => navigation.navigate('Timesheet')}
            />
            {isWide && !!week && (
              <Stack style={{ padding: SPACING.lg }}>
                <WeekChart days={week.days} today={clock.today} />
              </Stack>
            )}
            {isApprover && (
              <ListRow
                icon="people-outline"
                title="Team attendance"
                subtitle="Who is in, flagged events and hours"
                onPress={() => navigation.navigate('TeamAttendance')}
              />
            )}
            {isApprover && (
              <ListRow
                icon="grid-outline"
                title="Roster"
                subtitle="Your team’s shifts, week by week"
                onPress={() => navigation.navigate('Roster')}
              />
            )}
          </Card>
          <History
            query={attendance.history}
            events={attendance.events}
            today={clock.today}
            onCorrect={correctFailed}
            onDiscard={attendance.queue.discard}
            onShowAll={() => navigation.navigate('ClockHistory')}
          />
        </Stack>
      </Columns>
      {attendance.camera}
    </Screen>
  );
}
