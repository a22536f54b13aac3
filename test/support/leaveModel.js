// A slow and simple account of one person's leave, written apart from the product's rules: it walks every date of
// every year, earns a little on each, and pays for each half day out of a pot. Pots hold whole hundredths of a day.
const DAY = 100;
const HALF_DAY = DAY / 2;
const STEPS = { half: HALF_DAY, whole: DAY, none: 1 };

const DATES = [];
for (const day = new Date('2022-01-01'); day.getUTCFullYear() < 2030; day.setUTCDate(day.getUTCDate() + 1)) {
  DATES.push({ date: day.toISOString().slice(0, 10), weekday: day.getUTCDay() || 7, index: DATES.length });
}

const weekOn = ({ weeks }, date) => weeks.findLast(({ from }) => from <= date)?.workdays ?? [1, 2, 3, 4, 5];

export const isInSpell = ({ joinDate, endDate }, date) => date >= joinDate && (!endDate || date <= endDate);

/** Join dates must be on the 28th or earlier. */
export function monthsServed({ joinDate }, date) {
  const [from, to] = [joinDate, date].map((each) => each.split('-').map(Number));
  return (to[0] - from[0]) * 12 + to[1] - from[1] - (to[2] < from[2] ? 1 : 0);
}

export function slotsOf(model, { startDate, endDate, startHalf, endHalf }) {
  return DATES.filter(({ date }) => date >= startDate && date <= endDate && !model.holidays.includes(date))
    .filter(({ date, weekday }) => weekOn(model, date).includes(weekday))
    .flatMap(({ date }) => {
      const part = { [endDate]: endHalf, [startDate]: startHalf }[date] ?? 'full';
      return ['am', 'pm'].filter((half) => part === 'full' || part === half).map((half) => `${date} ${half}`);
    });
}

export const isHolding = ({ status }) => status !== 'rejected' && status !== 'cancelled';

/** Each date of a spell's year, with the days `earned` by its end. */
function earn(model, spell, year) {
  const { type } = model;
  const monthDay = type.yearStartsOn === 'anniversary' ? spell.joinDate.slice(5) : type.yearStartsOn;
  const days = DATES.filter(({ date }) => date >= `${year}-${monthDay}` && date < `${year + 1}-${monthDay}`);
  const rateOn = (date) => {
    const step = type.serviceSteps.findLast(({ afterMonths }) => afterMonths <= monthsServed(spell, date));
    const share = type.scaleByWorkdays ? Math.min(1, weekOn(model, date).length / 5) : 1;
    return (step?.days ?? type.defaultDays) * share * DAY;
  };
  const firstWorked = days.find(({ date }) => isInSpell(spell, date));
  let sum = type.earning === 'fixed' && firstWorked ? rateOn(firstWorked.date) : 0;
  return days.map(({ date, index }) => {
    const served = monthsServed(spell, date);
    if (isInSpell(spell, date)) {
      if (type.earning === 'upfront') sum += rateOn(date) / days.length;
      if (type.earning === 'fixed') sum = rateOn(date);
      if (type.earning === 'monthly' && monthsServed(spell, DATES[index + 1].date) > served) {
        sum +=
          rateOn(
            DATES.slice(index - 31, index).find((day) => monthsServed(spell, day.date) === served).date,
          ) / 12;
      }
    }
    const step = STEPS[type.rounding];
    return { date, earned: Math.round(Number((sum / step).toFixed(6))) * step };
  });
}

/** What each spell earns in each year. It does not depend on requests, so a test asks once. */
export const earningsOf = (model) =>
  model.spells.map((spell) => model.years.map((year) => ({ year, days: earn(model, spell, year) })));

function walkYear(model, { days, carried, adjusted, holderOf }, today) {
  const { type } = model;
  const whole = days.at(-1).earned;
  const sums = { expired: 0, taken: 0, pending: 0 };
  let [carriedLeft, drawn, short] = [carried, 0, 0];
  for (const { date, earned } of days) {
    for (const status of [holderOf(`${date} am`), holderOf(`${date} pm`)].filter(Boolean)) {
      const fromCarried = type.carryExpiresOn ? Math.min(carriedLeft, HALF_DAY) : 0;
      carriedLeft -= fromCarried;
      drawn += HALF_DAY - fromCarried;
      sums[status === 'pending' ? 'pending' : 'taken'] += HALF_DAY;
      const usable = (type.earning === 'upfront' ? whole : earned) + adjusted + carriedLeft;
      if (fromCarried < HALF_DAY) short = Math.max(short, drawn - usable);
    }
    if (date.slice(5) === type.carryExpiresOn) {
      if (today > date) sums.expired = carriedLeft;
      carriedLeft = 0;
    }
  }
  const beforeYear = type.earning === 'fixed' ? days[0].earned : 0;
  const earned = (days.findLast(({ date }) => date <= today)?.earned ?? beforeYear) + adjusted;
  const entitled = type.earning === 'fixed' ? earned : whole + adjusted;
  const lasting = whole + adjusted + carriedLeft - drawn;
  const available = entitled + carried - sums.expired - sums.taken - sums.pending;
  return {
    short: Math.max(short, -lasting),
    figures: { entitled, earned, carried, ...sums, available, lasting },
  };
}

/** `[{year, spell, isBegun, short, figures}]` for each spell and year, with the figures in days as of `today`. */
export function walkYears(model, today) {
  const { type, madeOn, spells, earnings, requests, typedCarry, adjusted } = model;
  const holders = new Map(
    requests.filter(isHolding).flatMap(({ slots, status }) => slots.map((slot) => [slot, status])),
  );
  return spells.flatMap((spell, index) => {
    const holderOf = (slot) => isInSpell(spell, slot.slice(0, 10)) && holders.get(slot);
    let brought = 0;
    return earnings[index].map(({ year, days }) => {
      const [key, lastDay] = [`${index} ${year}`, days.at(-1).date];
      const carried = key in typedCarry ? typedCarry[key] * DAY : brought;
      const { short, figures } = walkYear(
        model,
        { days, carried, adjusted: (adjusted[key] ?? 0) * DAY, holderOf },
        today,
      );
      const carries = lastDay >= madeOn && isInSpell(spell, lastDay) && spell.endDate !== lastDay;
      brought = carries ? Math.max(0, Math.min(figures.lasting, type.carryCapDays * DAY)) : 0;
      const inDays = Object.entries(figures).map(([name, value]) => [name, value / DAY]);
      return {
        year,
        spell: index,
        isBegun: spell.joinDate <= lastDay,
        short,
        figures: Object.fromEntries(inDays),
      };
    });
  });
}
