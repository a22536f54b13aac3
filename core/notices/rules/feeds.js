// A feed's event is `{id, title, from, to}`, and lasts whole days so that no time zone can move it.

/** The permission that each scope of feed needs, when it is made and whenever it is read. */
export const FEED_PERMISSIONS = { me: 'employee', team: 'employee', company: 'admin' };

export const FEED_TITLES = { me: 'My leave', team: 'My team', company: 'Everyone' };

const HALVES = { am: ' (morning)', pm: ' (afternoon)' };

/** One event for each run of whole days, mornings or afternoons. A run spans the days off inside it. */
export function absenceEvents({ id, fullName, dates }) {
  const runs = [];
  for (const { date, part } of dates) {
    if (runs.at(-1)?.part === part) runs.at(-1).to = date;
    else runs.push({ part, from: date, to: date });
  }
  return runs.map(({ part, ...days }, index) => ({
    id: `${id}-${index}`,
    title: `${fullName} is away${HALVES[part] ?? ''}`,
    ...days,
  }));
}

export const holidayEvent = ({ id, date, name, part }, regionNames = []) => ({
  id,
  title: `${name}${HALVES[part] ?? ''}${regionNames.length > 0 ? ` – ${regionNames.join(', ')}` : ''}`,
  from: date,
  to: date,
});
