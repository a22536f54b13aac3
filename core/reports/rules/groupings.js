// An entry is one fact of a report: `{person, date}`, its figures, and whatever else its groupings read.
// A grouping gives the key of an entry's row, and the fields that name that row.
import { MONTH_NAMES, monthOf, yearOf } from '../../common/dates.js';
import { termOn } from '../../company/rules/terms.js';

const NONE = 'none';

const departmentOf = ({ person, date }) => termOn(person.terms, 'departmentId', date);

export const GROUPINGS = {
  person: {
    keyOf: ({ person, leaveType }) => (leaveType ? `${person.id}:${leaveType.id ?? NONE}` : person.id),
    describe: ({ person, leaveType, year }) => ({
      name: person.fullName,
      employeeId: person.id,
      employeeNumber: person.employeeNumber,
      ...(leaveType && { leaveTypeId: leaveType.id, leaveTypeName: leaveType.name, year }),
    }),
  },
  leaveType: {
    keyOf: ({ leaveType }) => leaveType.id ?? NONE,
    describe: ({ leaveType }) => ({ name: leaveType.name }),
  },
  department: {
    keyOf: (entry) => departmentOf(entry) ?? NONE,
    describe: (entry, departments) => ({
      name: departments.find(({ id }) => id === departmentOf(entry))?.name ?? 'No department',
    }),
  },
  month: {
    keyOf: ({ date }) => monthOf(date),
    describe: ({ date }) => ({ name: `${MONTH_NAMES[date.slice(5, 7) - 1]} ${yearOf(date)}` }),
  },
  template: {
    keyOf: ({ template }) => template.id,
    describe: ({ template }) => ({ name: template.name }),
  },
  category: {
    // Quoted, since a company can have a category called "none".
    keyOf: ({ category }) => (category ? `"${category}"` : NONE),
    describe: ({ category }) => ({ name: category ?? 'No category' }),
  },
};

/** The one person whom a row is about, if it is about one. */
export const personIdOf = (by, key) => (by === 'person' ? key.split(':')[0] : undefined);
