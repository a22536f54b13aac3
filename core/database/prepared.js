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
  const { sql, parameters } = new Compiler().compileQuery(
    build(db, slots).toOperationNode(),
    createQueryId(),
  );
  return { sql, names: parameters.map((slot) => slot[SLOT]) };
}

/**
 * A query that is built and planned once, since building one costs more than running it:
 *
 *   const sitesOf = prepared((db, p) => db.selectFrom('sites').selectAll().where('companyId', '=', p.companyId));
 *   const rows = await sitesOf(ctx, { companyId });
 *
 * Use `ctx.db` where the shape of the query varies, as with a list of ids.
 */
export function prepared(build) {
  const compiled = {};
  return async ({ connection }, values) => {
    compiled[connection.dialect] ??= compile(build, connection);
    const { sql, names } = compiled[connection.dialect];
    const parameters = names.map((name) => values[name]);
    return (await connection.query(sql, parameters, true)).rows;
  };
}

/** As `prepared`, answering the first row or undefined. */
export function preparedOne(build) {
  const run = prepared(build);
  return async (ctx, values) => (await run(ctx, values))[0];
}
