// Leave types to start from. Each opens in the editor, and none claims to be the law.
const SICK = { earning: 'fixed', displacesLeave: true };
const LONG_EVENT = { earning: 'per_event', countsCalendarDays: true, allowHalfDay: false };

const stepsFrom = (firstMonths, monthsApart, figures) =>
  figures.map((days, index) => ({ afterMonths: firstMonths + index * monthsApart, days }));

const SINGAPORE_SICK = { ...SICK, defaultDays: 0, waitMonths: 3, requiresAttachment: true };

/** `countsAgainst` names the type that must be added first. */
export const STARTER_SETS = [
  {
    title: 'For any company',
    starters: {
      annual: { name: 'Annual', defaultDays: 20, carryCapDays: 5, carryExpiresOn: '03-31' },
      sick: { ...SICK, name: 'Sick', defaultDays: 10 },
      parental: { ...LONG_EVENT, name: 'Parental', defaultDays: 84 },
      unpaid: { name: 'Unpaid', unlimited: true },
      lieu: { name: 'Time in lieu', creditLastsMonths: 3 },
    },
  },
  {
    title: 'Common in the UK',
    starters: {
      'uk-holiday': {
        name: 'Holiday',
        defaultDays: 25,
        yearStartsOn: '04-01',
        rounding: 'none',
        carryCapDays: 5,
      },
      'uk-sickness': { name: 'Sickness', unlimited: true, displacesLeave: true },
      'uk-maternity': { ...LONG_EVENT, name: 'Maternity', defaultDays: 364 },
      'uk-paternity': { ...LONG_EVENT, name: 'Paternity', defaultDays: 14 },
    },
  },
  {
    title: 'Common in Singapore',
    starters: {
      'sg-annual': {
        name: 'Annual',
        earning: 'monthly',
        yearStartsOn: 'anniversary',
        defaultDays: 7,
        serviceSteps: stepsFrom(12, 12, [8, 9, 10, 11, 12, 13, 14]),
        rounding: 'whole',
        waitMonths: 3,
        carryCapDays: 14,
      },
      'sg-hospitalisation': {
        ...SINGAPORE_SICK,
        name: 'Hospitalisation',
        serviceSteps: stepsFrom(3, 1, [15, 30, 45, 60]),
      },
      'sg-sick': {
        ...SINGAPORE_SICK,
        name: 'Outpatient sick',
        serviceSteps: stepsFrom(3, 1, [5, 8, 11, 14]),
        countsAgainst: 'Hospitalisation',
      },
      'sg-maternity': { ...LONG_EVENT, name: 'Maternity', defaultDays: 112, waitMonths: 3 },
      'sg-paternity': { ...LONG_EVENT, name: 'Paternity', defaultDays: 28, waitMonths: 3 },
      'sg-childcare': { name: 'Childcare', defaultDays: 6, waitMonths: 3, rounding: 'whole' },
    },
  },
];

/** A starter's fields, among the company's `types`; or none for an unknown key. */
export function starterFields(key, types) {
  const { countsAgainst, ...fields } = STARTER_SETS.map(({ starters }) => starters[key]).find(Boolean) ?? {};
  return { ...fields, alsoCountsAgainstId: types.find(({ name }) => name === countsAgainst)?.id ?? null };
}
