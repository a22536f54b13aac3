import { name, pageQuery, queryOf, year } from '../common/fields.js';
import { onlyPage } from '../common/lists.js';
import {
  addHolidays,
  listPlaces,
  pageOfHolidays,
  removeHoliday,
  suggestHolidays,
  updateHoliday,
} from './holidays.js';
import { holidayBatchSchema, holidayChangesSchema, holidaySchema } from './schemas.js';

// The audit log and the API's description list holidays with leave.
export const holidayOperations = [
  {
    method: 'GET',
    path: '/holidays',
    summary: "The company's holidays",
    access: 'employee',
    query: pageQuery({ year: year() }),
    run: (ctx, { query }) => pageOfHolidays(ctx, query),
  },
  {
    method: 'POST',
    path: '/holidays',
    summary: 'Add a holiday',
    action: 'holiday_added',
    access: 'admin',
    status: 201,
    body: holidaySchema,
    run: async (ctx, { body }) => (await addHolidays(ctx, [body]))[0],
  },
  {
    method: 'POST',
    path: '/holidays/batch',
    summary: 'Add several holidays',
    action: 'holidays_added',
    access: 'admin',
    status: 201,
    body: holidayBatchSchema,
    run: async (ctx, { body }) => onlyPage(await addHolidays(ctx, body.holidays)),
  },
  {
    method: 'PATCH',
    path: '/holidays/:id',
    summary: 'Change a holiday',
    action: 'holiday_changed',
    access: 'admin',
    body: holidayChangesSchema,
    run: (ctx, { params, body }) => updateHoliday(ctx, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/holidays/:id',
    summary: 'Remove a holiday',
    action: 'holiday_removed',
    access: 'admin',
    run: (ctx, { params }) => removeHoliday(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/holidays/places',
    summary: "Countries with known public holidays, or one country's regions",
    access: 'admin',
    query: queryOf({ country: name() }),
    run: (ctx, { query }) => listPlaces(ctx, query),
  },
  {
    method: 'GET',
    path: '/holidays/suggestions',
    summary: "A place's public holidays, to review before adding them",
    access: 'admin',
    query: queryOf({ country: name().required(), region: name(), year: year().required() }),
    run: (ctx, { query }) => suggestHolidays(ctx, query),
  },
].map((entry) => ({ feature: 'leave', ...entry }));
