import { prepared, preparedOne } from '../database/prepared.js';
import { findEmployeeByEmail, toEmployee } from './records.js';
import { numberKey } from './rules.js';

const givenNumbers = (db, p) =>
  db.selectFrom('employeeNumbers').where('employeeNumbers.companyId', '=', p.companyId);

const selectHolder = preparedOne((db, p) =>
  givenNumbers(db, p)
    .innerJoin('employees', 'employees.id', 'employeeId')
    .selectAll('employees')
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

/** Only someone with no email signs in by number, so that no account has two names to guess passwords under. */
async function findEmployeeWithoutEmail(ctx, companyId, employeeNumber) {
  const number = numberKey(employeeNumber);
  const row = await selectHolder(ctx, { companyId, number });
  return row && !row.email && numberKey(row.employeeNumber) === number ? toEmployee(row) : undefined;
}

export const findBySignInName = async (ctx, companyId, name) =>
  (await findEmployeeByEmail(ctx, companyId, name)) ?? findEmployeeWithoutEmail(ctx, companyId, name);

export const listGivenNumbers = (ctx) => selectAll(ctx, { companyId: ctx.company.id });

export async function reserveNumbers(ctx, staffChanges) {
  for (const { before, after } of staffChanges) {
    const { companyId, id, employeeNumber } = after;
    if (employeeNumber && employeeNumber !== before?.employeeNumber) {
      await insertNumber(ctx, { companyId, number: numberKey(employeeNumber), employeeId: id });
    }
  }
}
