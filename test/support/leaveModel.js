// A slow and simple account of one person's leave, written apart from the product's rules: it walks every
// date of every year and pays for each half day out of a pot. All figures are whole quarter days.
const QUARTERS = 4;
const HALF_DAY = QUARTERS / 2;

function* datesFrom(first, last) {
  for (const day = new Date(first); day <= new Date(last); day.setUTCDate(day.getUTCDate() + 1)) {
    yield { date: day.toISOString().slice(0, 10), isWeekend: [0, 6].includes(day.getUTCDay()) };
  }
}

export function slotsOf({ startDate, endDate, startHalf, endHalf }, holidays) {
  const slots = [];
  for (const { date, isWeekend } of datesFrom(startDate, endDate)) {
    const part = { [endDate]: endHalf, [startDate]: startHalf }[date] ?? 'full';
    if (isWeekend || holidays.includes(date)) continue;
    slots.push(
      ...['am', 'pm'].filter((half) => part === 'full' || part === half).map((half) => `${date} ${half}`),
    );
  }
  return slots;
}

export const isHolding = ({ status }) => status !== 'rejected' && status !== 'cancelled';

/** Each year's figures in days as of `today`, with `left`: what remains on 31 December. */
export function walkYears({ type, years, requests, closed, typedCarry, adjusted }, today) {
  const holders = new Map(
    requests.filter(isHolding).flatMap(({ slots, status }) => slots.map((slot) => [slot, status])),
  );
  const figures = {};
  let leftBefore = 0;
  for (const year of years) {
    const computed = closed.includes(year - 1)
      ? Math.max(0, Math.min(leftBefore, type.carryCapDays * QUARTERS))
      : 0;
    const carried = year in typedCarry ? typedCarry[year] * QUARTERS : computed;
    const entitled = (type.defaultDays + (adjusted[year] ?? 0)) * QUARTERS;
    const pots = { carried, entitled };
    const sums = { expired: 0, taken: 0, pending: 0 };
    for (const { date } of datesFrom(`${year}-01-01`, `${year}-12-31`)) {
      for (const status of [holders.get(`${date} am`), holders.get(`${date} pm`)].filter(Boolean)) {
        const fromCarried = Math.min(pots.carried, HALF_DAY);
        pots.carried -= fromCarried;
        pots.entitled -= HALF_DAY - fromCarried;
        sums[status === 'pending' ? 'pending' : 'taken'] += HALF_DAY;
      }
      if (date === `${year}-${type.carryExpiresOn}`) {
        if (today > date) sums.expired = pots.carried;
        pots.carried = 0;
      }
    }
    leftBefore = pots.carried + pots.entitled;
    const available = entitled + carried - sums.expired - sums.taken - sums.pending;
    const inQuarters = Object.entries({ entitled, carried, ...sums, available, left: leftBefore });
    figures[year] = Object.fromEntries(inQuarters.map(([key, value]) => [key, value / QUARTERS]));
  }
  return figures;
}
