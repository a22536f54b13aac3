import { workOn } from '../../../core/company/rules/calendar';
import { withPart } from '../../utils/leaveText';
import { Icon, MonthGrid, Text } from '../common';
import CalendarCard from './CalendarCard';
import DayMark from './DayMark';
import Legend from './Legend';

const HOLIDAY = <Icon name="sunny" size="xs" tone="info" />;
const KINDS = {
  asked: { tone: 'accent', label: 'Chosen' },
  approved: { tone: 'success', label: 'Approved' },
  pending: { tone: 'warning', label: 'Pending' },
};

// What holds each date of the month, as `{date: [{kind, part}]}`. The new request comes last, so a clash shows.
function holdsByDate(requests, asked, month) {
  const holds = {};
  const add = (kind, dates) => {
    for (const { date, part } of dates) {
      if (date.startsWith(month)) holds[date] = [...(holds[date] ?? []), { kind, part }];
    }
  };
  requests.forEach(({ status, dates }) => add(status === 'pending' ? 'pending' : 'approved', dates));
  add('asked', asked?.dates ?? []);
  return holds;
}

function toneOfHalf(holds, otherHalf) {
  const holders = holds.filter(({ part }) => part !== otherHalf);
  return holders.length > 1 ? 'danger' : (KINDS[holders[0]?.kind]?.tone ?? null);
}

export default function PlannerCalendar({ count: { planner, request, today }, picker }) {
  const holds = holdsByDate(planner.ledger.requests, request, picker.month);
  const holidayOn = (date) => workOn(planner.calendar, date).holiday;
  const isDayOff = (date) => !workOn(planner.calendar, date).shift;

  const renderDay = (date) => {
    if (holds[date]) return <DayMark am={toneOfHalf(holds[date], 'pm')} pm={toneOfHalf(holds[date], 'am')} />;
    return holidayOn(date) && HOLIDAY;
  };
  const describeDay = (date) =>
    [
      holidayOn(date)?.name ?? (isDayOff(date) && 'day off'),
      ...(holds[date] ?? []).map(({ kind, part }) => withPart(KINDS[kind].label.toLowerCase(), part)),
    ]
      .filter(Boolean)
      .join(', ');

  return (
    <CalendarCard>
      <MonthGrid
        month={picker.month}
        onMonthChange={picker.setMonth}
        today={today}
        selected={request?.startDate}
        selectedUntil={request?.endDate}
        onSelect={picker.pickDay}
        renderDay={renderDay}
        describeDay={describeDay}
        isMuted={isDayOff}
      />
      <Legend
        justify="center"
        entries={[
          ...Object.values(KINDS).map(({ tone, label }) => ({ label, mark: <DayMark am={tone} /> })),
          { label: 'Holiday', mark: HOLIDAY },
        ]}
      />
      <Text variant="caption" tone="secondary" align="center">
        {picker.isOpen
          ? 'For more than one day, choose the last day.'
          : 'Choose the first day, then the last.'}
      </Text>
    </CalendarCard>
  );
}
