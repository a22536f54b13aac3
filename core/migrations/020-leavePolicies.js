import { TZDate } from '@date-fns/tz/date';

const OFF = 'integer not null default 0';

// How every type was reckoned until now. core/leave/rules/earning.js knows this rounding.
const UNTIL_NOW = {
  yearStartsOn: '01-01',
  earning: 'upfront',
  serviceSteps: [],
  scaleByWorkdays: false,
  rounding: 'half_if_partial',
  alsoCountsAgainstId: null,
  offeredTo: null,
};

/**
 * Years that have begun keep their figures, and the new rules start with the next. Last year carries by the type's
 * cap. Earlier years have no cap, so they carry only if they were closed, which stored the cap with each person.
 */
function datePolicy(type, thisYear) {
  const earlier = JSON.parse(type.earlierTerms);
  const firstYear = Math.min(earlier[0]?.until ?? type.termsSince, thisYear);
  const lastYears = [...new Set([...earlier.map(({ until }) => until), thisYear - 2, thisYear])]
    .filter((year) => year >= firstYear && year <= thisYear)
    .sort((one, other) => one - other);
  const earlierTerms = lastYears.map((year) => {
    const { defaultDays, carryExpiresOn } = earlier.find(({ until }) => year <= until) ?? type;
    return {
      ...UNTIL_NOW,
      unlimited: Boolean(type.unlimited),
      defaultDays,
      carryCapDays: year > thisYear - 2 ? type.carryCapDays : null,
      carryExpiresOn,
      replacedOn: `${year + 1}-01-01`,
    };
  });
  return {
    madeOn: `${firstYear}-01-01`,
    earlierTerms: JSON.stringify(earlierTerms),
    rounding: Number.isInteger(2 * (type.defaultDays ?? 0)) ? 'half' : 'none',
  };
}

async function datePolicies({ db, now }) {
  const types = await db
    .selectFrom('leaveTypes')
    .innerJoin('companies', 'companies.id', 'leaveTypes.companyId')
    .selectAll('leaveTypes')
    .select('companies.terms as companyTerms')
    .execute();
  for (const type of types) {
    const [{ timezone }] = JSON.parse(type.companyTerms);
    const thisYear = new TZDate(now, timezone).getFullYear();
    await db.updateTable('leaveTypes').set(datePolicy(type, thisYear)).where('id', '=', type.id).execute();
  }
}

export default async function leavePolicies(builder) {
  const { addColumns, dropColumn, createTable, createIndex } = builder;

  await addColumns('leaveTypes', {
    yearStartsOn: "text not null default '01-01'",
    earning: "text not null default 'upfront'",
    serviceSteps: "text not null default '[]'",
    scaleByWorkdays: 'integer not null default 1',
    rounding: "text not null default 'half'",
    waitMonths: 'integer not null default 0',
    countsCalendarDays: OFF,
    alsoCountsAgainstId: 'text',
    offeredTo: 'text',
    displacesLeave: OFF,
    creditLastsMonths: 'integer',
    madeOn: "text not null default ''",
    needsOpening: OFF,
  });
  await datePolicies(builder);
  await dropColumn('leaveTypes', 'termsSince');

  // `rate` is `{days}` in a year from which the person has their own yearly figure, where null days end it.
  // `takenBefore` is the leave that they took before it was kept here. `spell` counts their earlier spells.
  await addColumns('leaveEntitlements', {
    spell: 'integer not null default 0',
    rate: 'text',
    takenBefore: 'text',
  });

  // `givenBack` holds the slots that other leave has displaced, so that no recount takes them again.
  await addColumns('leaveRequests', { eventDate: 'text', givenBack: "text not null default '[]'" });
  await createIndex('leaveForEvents', 'leaveRequests', ['employeeId', 'endDate'], {
    where: '"eventDate" is not null',
  });

  const OWNED = {
    id: 'text primary key',
    companyId: 'text not null',
    employeeId: 'text not null references employees',
  };
  await createTable('leaveCredits', {
    ...OWNED,
    leaveTypeId: 'text not null references leaveTypes',
    workedOn: 'text not null',
    days: 'double precision not null',
    reason: 'text not null',
    expiresOn: 'text not null',
    status: 'text not null',
    createdAt: 'text not null',
  });
  await createIndex('creditsByEmployee', 'leaveCredits', ['employeeId', 'id']);
  await createIndex('creditsByExpiry', 'leaveCredits', ['employeeId', 'expiresOn']);

  // What admins have asked to change in their own balances.
  await createTable('leaveBalanceChanges', { ...OWNED, change: 'text not null' });
}
