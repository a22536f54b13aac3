// A shift is `{start, end, breakMinutes, leaveDays}`. Its times are HH:MM on the person's clock; `end` may be null.

export const LONGEST_CYCLE_DAYS = 56;

const DAY_MINUTES = 24 * 60;

export const minutesOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** From start to end as the clock shows them, with the break. An earlier end is on the next day. */
export const shiftMinutes = ({ start, end }) =>
  end ? (minutesOfDay(end) - minutesOfDay(start) + DAY_MINUTES) % DAY_MINUTES : null;

/** A shift as it was sent, with its defaults; or null for a day off. */
export const toShift = (given) =>
  given && {
    start: given.start,
    end: given.end ?? null,
    breakMinutes: given.breakMinutes ?? 0,
    leaveDays: given.leaveDays ?? 1,
  };
