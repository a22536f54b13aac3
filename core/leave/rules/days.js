// Days have at most three decimals, and are added as whole thousandths, so 0.1 + 0.2 is 0.3.
const PARTS_PER_DAY = 1000;

// A share of a year is a floating-point number, so an exact tie can come out a hair too low.
const TIE_TOLERANCE = 1e-9;

export const total = (...days) =>
  days.reduce((parts, value) => parts + Math.round(value * PARTS_PER_DAY), 0) / PARTS_PER_DAY;

/** The sum of `[{days}]`. */
export const totalDays = (entries) => entries.reduce((sum, { days }) => total(sum, days), 0);

export const isExact = (days) => total(days) === days;

export const describeDays = (days) => `${days} ${Math.abs(days) === 1 ? 'day' : 'days'}`;

export const ROUNDINGS = ['half', 'whole', 'none'];

// earning.js explains the last.
const STEPS_PER_DAY = { half: 2, whole: 1, none: 100, half_if_partial: 2 };

/** To the nearest half day, whole day or hundredth. A tie goes up. */
export const roundDays = (days, rounding) =>
  Math.floor(days * STEPS_PER_DAY[rounding] + 0.5 + TIE_TOLERANCE) / STEPS_PER_DAY[rounding];

/** Whether a type, a policy or a balance is reckoned by the year. */
export const hasYear = ({ unlimited, earning }) => !unlimited && earning !== 'per_event';

/** Whether days can be granted in a type. */
export const takesDays = (type) => type.active && hasYear(type);

export const takesCredits = ({ active, creditLastsMonths }) => active && creditLastsMonths > 0;
