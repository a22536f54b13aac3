import { minutesIn } from './spans.js';

function openPair(clockIn, isFirstOfDay) {
  const { day, at, lateAfter } = clockIn;
  return {
    shift: { approved: null, clockOut: null },
    date: day,
    settled: null,
    proposed: null,
    worked: { from: at, to: null },
    minutes: 0,
    proposedMinutes: 0,
    lateArrival: isFirstOfDay && lateAfter !== null && at > lateAfter ? { at, due: clockIn } : null,
    lateMinutes: 0,
  };
}

/**
 * As much of `toPairs` as a day's figures need, for one person's events where there is no correction. It returns null
 * unless the server heard each event as it happened and they follow each other, since only then is nothing to weigh.
 */
export function toPlainPairs(events) {
  const pairs = [];
  let reached = 0;
  for (const event of events) {
    if (event.at < reached || event.at !== Date.parse(event.serverTime)) return null;
    reached = event.at;
    const last = pairs.at(-1);
    if (event.type === 'in') {
      pairs.push(openPair(event, last?.date !== event.day));
    } else {
      if (last?.date !== event.day || last.settled) return null;
      last.shift.clockOut = event;
      last.worked.to = event.at;
      last.settled = last.worked;
      last.minutes = minutesIn(last.worked);
    }
  }
  return pairs;
}
