import { createQueryId } from 'kysely';
import { DIALECTS } from './connection.js';

const SLOT = Symbol('slot');
const slots = new Proxy({}, { get: (_, name) => ({ [SLOT]: name }) });

function compile(build, { dialect, db }) {
  // Constants are written into the SQL, so that the planner can match them to partial indexes.
  class Compiler extends DIALECTS[dialect].Compiler {
    appendValue(value) {
      if (value?.[SLOT]) super.appendValue(value);
      else this.appendImmediateValue(value);
    }
  }
  const node = build(db, slots).toOperationNode();
  const { sql, parameters } = new Compiler().compileQuery(node, createQueryId());
  return { sql, names: parameters.map((slot) => slot[SLOT]) };
}

/**
 * A query that is built and planned once, since building one costs more than running it:
 *
 *   const sitesOf = prepared((db, p) => db.selectFrom('sites').selectAll().where('companyId', '=', p.companyId));
 *   const rows = await sitesOf(ctx, { companyId });
 *
 * Every slot needs a value, if only null: a misspelt one would match no row, which a guard reads as "no clash".
 * Use `ctx.db` where the shape of the query varies, as with a list of ids.
 */
export function prepared(build) {
  const compiled = {};
  return async ({ connection }, values) => {
    compiled[connection.dialect] ??= compile(build, connection);
    const { sql, names } = compiled[connection.dialect];
    const parameters = names.map((name) => {
      if (values[name] === undefined) throw new Error(`No value was given for "${name}" in: ${sql}`);
      return values[name];
    });
    return (await connection.query(sql, parameters, { isReused: true })).rows;
  };
}

/** As `prepared`, answering the first row or undefined. */
export function preparedOne(build) {
  const run = prepared(build);
  return async (ctx, values) => (await run(ctx, values))[0];
}
