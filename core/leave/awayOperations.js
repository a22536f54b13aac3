import { choice, date, flag, id, pageQuery, periodFields, queryOf } from '../common/fields.js';
import { SCOPES } from '../people/scopes.js';
import { countAbsences, pageOfAbsences } from './away.js';

const MOST_DAYS = 42;

const gridFields = { ...periodFields(MOST_DAYS), scope: choice(SCOPES), groupId: id(), employeeId: id() };

export const awayOperations = [
  {
    method: 'GET',
    path: '/leave/away',
    summary: 'The people of a team, a department, a region or the company, with the dates that each is away',
    access: 'employee',
    query: pageQuery({ ...gridFields, awayOnly: flag(), awayOn: date() }),
    run: (ctx, { query }) => pageOfAbsences(ctx, query),
  },
  {
    method: 'GET',
    path: '/leave/away/counts',
    summary: 'How many of those people are away on each date',
    access: 'employee',
    query: queryOf(gridFields),
    run: (ctx, { query }) => countAbsences(ctx, query),
  },
];
