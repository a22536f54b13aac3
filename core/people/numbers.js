import { prepared, preparedOne } from '../database/prepared.js';
import { numberKey } from './rules.js';

const givenNumbers = (db, p) =>
  db.selectFrom('employeeNumbers').where('employeeNumbers.companyId', '=', p.companyId);

const selectHolder = preparedOne((db, p) =>
  givenNumbers(db, p)
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select(['id', 'fullName'])
    .where('number', '=', p.number),
);

const selectAll = prepared((db, p) => givenNumbers(db, p).select(['number', 'employeeId']));

// A person may get back a number of their own.
const insertNumber = prepared((db, p) =>
  db
    .insertInto('employeeNumbers')
    .values({ companyId: p.companyId, number: p.number, employeeId: p.employeeId })
    .onConflict((clash) => clash.doNothing()),
);

/** Who has this number, or once had it. */
export const findNumberHolder = (ctx, employeeNumber) =>
  selectHolder(ctx, { companyId: ctx.company.id, number: numberKey(employeeNumber) });

export const listGivenNumbers = (ctx) => selectAll(ctx, { companyId: ctx.company.id });

export async function reserveNumbers(ctx, staffChanges) {
  for (const { before, after } of staffChanges) {
    const { companyId, id, employeeNumber } = after;
    if (employeeNumber && employeeNumber !== before?.employeeNumber) {
      await insertNumber(ctx, { companyId, number: numberKey(employeeNumber), employeeId: id });
    }
  }
}
