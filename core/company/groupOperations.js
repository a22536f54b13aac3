import { flag, pageQuery, queryOf } from '../common/fields.js';
import { regions, schedules } from './groups.js';
import { createRegion, describeRegion, updateRegion } from './regions.js';
import { createSchedule, describeSchedule, previewSchedule, updateSchedule } from './schedules.js';
import { newRegionSchema, newScheduleSchema, regionChangesSchema, scheduleChangesSchema } from './schemas.js';

/** The routes that list, read, add and change regions, departments or schedules. `what` is the singular. */
export const operationsOfGroup = (
  what,
  { group, describe, newSchema, create, changesSchema, update, preview },
) => [
  {
    method: 'GET',
    path: `/${what}s`,
    summary: `List the ${what}s`,
    access: 'employee',
    query: pageQuery(),
    async run(ctx, { query }) {
      const { items, nextCursor } = await group.page(ctx, query);
      return { items: await Promise.all(items.map((item) => describe(ctx, item))), nextCursor };
    },
  },
  {
    method: 'GET',
    path: `/${what}s/:id`,
    summary: `One ${what}`,
    access: 'employee',
    run: async (ctx, { params }) => describe(ctx, await group.require(ctx, params.id)),
  },
  {
    method: 'POST',
    path: `/${what}s`,
    summary: `Add a ${what}`,
    action: `${what}_added`,
    access: 'admin',
    status: 201,
    body: newSchema,
    run: (ctx, { body }) => create(ctx, body),
  },
  {
    method: 'PATCH',
    path: `/${what}s/:id`,
    summary: `Change or retire a ${what}`,
    action: `${what}_changed`,
    access: 'admin',
    body: changesSchema,
    run: (ctx, { params, body }) => update(ctx, params.id, body),
    ...(preview && {
      query: queryOf({ dryRun: flag() }),
      preview: (ctx, { params, body }) => preview(ctx, params.id, body),
    }),
  },
];

export const groupOperations = [
  ...operationsOfGroup('region', {
    group: regions,
    describe: describeRegion,
    newSchema: newRegionSchema,
    create: createRegion,
    changesSchema: regionChangesSchema,
    update: updateRegion,
  }),
  ...operationsOfGroup('schedule', {
    group: schedules,
    describe: describeSchedule,
    newSchema: newScheduleSchema,
    create: createSchedule,
    changesSchema: scheduleChangesSchema,
    update: updateSchedule,
    preview: previewSchedule,
  }),
];
