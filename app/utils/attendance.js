import { dateAtOffset, timeAtOffset } from '../../core/common/dates';
import { phoneTimeOf, standingOf } from '../../core/attendance/rules/sequence';
import { minutesIn } from '../../core/attendance/rules/spans';
import { formatDay, formatMinutes, formatNumber } from './format';

export const FLAGS = {
  outside: { label: 'Outside', tone: 'warning', icon: 'location' },
  no_position: { label: 'No position', tone: 'warning', icon: 'help-circle' },
  absent: { label: 'Absent', tone: 'danger', icon: 'close-circle' },
  offline: { label: 'Offline', tone: 'info', icon: 'cloud-offline' },
  late: { label: 'Late', tone: 'warning', icon: 'alarm' },
  missing_clock_out: { label: 'Missing clock-out', tone: 'danger', icon: 'alert-circle' },
  overnight: { label: 'Overnight', tone: 'neutral', icon: 'moon' },
  mock_location: { label: 'Mock location', tone: 'danger', icon: 'warning' },
};

export const EVENT_TYPES = {
  in: { action: 'Clock In', noun: 'Clock-in', done: 'Clocked in', icon: 'log-in-outline' },
  out: { action: 'Clock Out', noun: 'Clock-out', done: 'Clocked out', icon: 'log-out-outline' },
};

export function formatDistance(metres) {
  const whole = Math.round(metres);
  return whole < 1000 ? `${whole} m` : `${formatNumber((whole / 1000).toFixed(1))} km`;
}

/** For an event, or for anything else with its three fields. */
export function describePlace({ insideGeofence, siteName, distanceM, flags }) {
  if (flags?.includes('no_position')) return 'No position was found';
  if (insideGeofence) return `Inside ${siteName}`;
  return siteName ? `Outside, ${formatDistance(distanceM)} from ${siteName}` : 'No work site';
}

/** '22:00 – 06:00 next day'; with `date`, a span that began on another day says which. */
export function formatSpan({ inDate, inTime, outDate, outTime }, date = inDate) {
  const start = inDate === date ? inTime : `${formatDay(inDate)}, ${inTime}`;
  if (!outTime) return `From ${start}`;
  return outDate === inDate ? `${start} – ${outTime}` : `${start} – ${formatDay(outDate)}, ${outTime}`;
}

/** An entry of the clock queue in the shape of the server's events. */
export function toLocalEvent(entry, utcOffsetMinutes) {
  const { event, failure } = entry.value;
  const at = phoneTimeOf(event);
  return {
    ...event,
    entry,
    failure,
    at,
    date: dateAtOffset(at, utcOffsetMinutes),
    time: timeAtOffset(at, utcOffsetMinutes),
    syncState: failure ? 'failed' : 'queued',
    flags: [],
  };
}

const NEW_DAY = { firstInTime: null, lastOutTime: null, minutes: 0, breakMinutes: 0 };

function afterEvent(state, { id, type, at, date, time }, today) {
  const { open } = state;
  if (type === 'in') {
    const firstInTime = state.firstInTime ?? (date === today ? time : null);
    return {
      ...state,
      firstInTime,
      open: { inEventId: id, day: date, at, inDate: date, inTime: time, isQueued: true },
    };
  }
  if (!open || date !== today) return { ...state, open: null };
  const minutes = state.minutes + minutesIn({ from: open.at, to: at });
  const firstInTime = state.firstInTime ?? open.inTime;
  return { ...state, day: open.day, open: null, firstInTime, lastOutTime: time, minutes };
}

const toOpenShift = (shift) => ({
  inDate: shift.day,
  ...shift,
  at: Date.parse(shift.inAt),
  openUntil: shift.openUntil && Date.parse(shift.openUntil),
});

/** Where a person stands `now`: the server's last word on it, if any, followed by what is still queued. */
export function clockNow(clock, queued, now, utcOffsetMinutes) {
  const today = dateAtOffset(now, utcOffsetMinutes);
  const knownOpen = clock?.openShift ? toOpenShift(clock.openShift) : null;
  const stillHolds = clock?.today === today || standingOf(knownOpen, { now, today }) !== 'out';
  const known = {
    day: today,
    ...NEW_DAY,
    ...(stillHolds && { ...clock, minutes: clock.minutes + clock.proposedMinutes }),
    open: knownOpen,
  };
  const { day, open, firstInTime, lastOutTime, minutes, breakMinutes } = queued.reduce(
    (state, event) => afterEvent(state, event, today),
    known,
  );
  const standing = standingOf(open, { now, today });
  return {
    today,
    time: timeAtOffset(now, utcOffsetMinutes),
    day,
    standing,
    firstInTime,
    lastOutTime,
    minutes,
    breakMinutes,
    running: standing === 'out' ? null : open,
    forgotten: standing === 'out' ? open : null,
  };
}

/** The form's start for ending a shift that is open. A queued clock-in is not yet the server's to name. */
export const correctionOfOpen = ({ inEventId, inDate, inTime, isQueued }) => ({
  date: inDate,
  inTime,
  ...(!isQueued && { inEventId }),
});

/** The form's start for the times of a pair or a correction. Those of a running shift need no end. */
export const correctionOfTimes = ({ inDate, inTime, outTime }, isRunning) => ({
  date: inDate,
  inTime,
  ...(outTime && { outTime }),
  ...(isRunning && { end: 'optional' }),
});

/** The form's start for a refused event, with its other half from `events`, which are newest first. */
export function correctionOfFailed(event, events) {
  const index = events.findIndex(({ id }) => id === event.id);
  const neighbour = events[event.type === 'in' ? index - 1 : index + 1];
  const other = neighbour?.type === event.type ? undefined : neighbour;
  const [clockIn, clockOut] = event.type === 'in' ? [event, other] : [other, event];
  return {
    date: (clockIn ?? clockOut).date,
    ...(clockIn && { inTime: clockIn.time }),
    ...(clockOut && { outTime: clockOut.time }),
    failedIds: [clockIn, clockOut].flatMap((half) => (half?.failure ? half.id : [])).join(),
  };
}

const COORDINATE = String.raw`([-+]?\d{1,3}(?:[.,]\d+)?)\s*°?\s*`;
const PAIR = new RegExp(
  String.raw`^\(?\s*${COORDINATE}([NS])?(?:\s*[,;]\s*|\s+)${COORDINATE}([EW])?\s*\)?$`,
  'i',
);

/** '1.2903, 103.852' or '33.87° S 151.21° E' as `{lat, lng}` in text, or null for anything else. */
export function parseCoordinates(typed) {
  const text = typed.trim().replaceAll('−', '-');
  // '1,29' is one number with a decimal comma.
  const match = /^[-+]?\d+,\d+$/.test(text) ? null : PAIR.exec(text);
  if (!match) return null;
  const signed = (number, side = '') =>
    String(Number(number.replace(',', '.')) * (/[SW]/i.test(side) ? -1 : 1));
  return { lat: signed(match[1], match[2]), lng: signed(match[3], match[4]) };
}

export const formatCoordinates = ({ lat, lng }) =>
  [lat, lng].map((degrees) => Number(degrees.toFixed(5))).join(', ');

export function describeLeave({ am, pm }) {
  if (am && pm) return 'On leave';
  return am ? 'Morning leave' : 'Afternoon leave';
}

const NO_BREAK_SPACE = '\u00a0';

// The figures beside the hours, which a day and a week both have.
const FIGURE_LABELS = {
  scheduledMinutes: 'Scheduled',
  breakMinutes: 'Unpaid break',
  extraMinutes: 'Extra',
  lateMinutes: 'Late by',
  restDayMinutes: 'Rest-day work',
  holidayMinutes: 'Holiday work',
};

/** `[label, time]` for each of those figures that is above zero. */
export const figuresIn = (hours) =>
  Object.entries(FIGURE_LABELS)
    .filter(([figure]) => hours[figure] > 0)
    .map(([figure, label]) => [label, formatMinutes(hours[figure])]);

/** A day's shift and figures, as phrases. The shift's times say more than its length. */
export const describeFigures = ({ shift, ...day }) => [
  shift?.end && day.scheduledMinutes > 0 && `Scheduled ${shift.start} – ${shift.end}`,
  ...figuresIn({ ...day, scheduledMinutes: null }).map((parts) =>
    parts.join(' ').replaceAll(' ', NO_BREAK_SPACE),
  ),
];
