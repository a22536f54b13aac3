import {
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { changesSetup } from './setupTables.js';

export const DIALECTS = {
  sqlite: { Adapter: SqliteAdapter, Compiler: SqliteQueryCompiler, Introspector: SqliteIntrospector },
  postgres: { Adapter: PostgresAdapter, Compiler: PostgresQueryCompiler, Introspector: PostgresIntrospector },
};

const nothing = async () => {};

// Both databases keep a flag as 0 or 1, and a list or an object as JSON text.
function toStored(value) {
  if (typeof value === 'boolean') return Number(value);
  if (value === undefined) return null;
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/**
 * Puts Kysely over a driver's `execute(sql, parameters, {isReused, answersNothing})`, which answers
 * `{rows, changed}`. Transactions are the database's `write`, not Kysely's.
 */
export function createConnection(dialect, execute) {
  const { Adapter, Compiler, Introspector } = DIALECTS[dialect];
  let setupChanges = 0;
  function query(sql, parameters = [], options = undefined) {
    if (changesSetup(sql)) setupChanges += 1;
    return execute(sql, parameters.map(toStored), options);
  }
  const link = {
    async executeQuery({ sql, parameters }) {
      const { rows, changed } = await query(sql, parameters);
      return { rows, numAffectedRows: BigInt(changed ?? 0) };
    },
  };
  const db = new Kysely({
    dialect: {
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new Compiler(),
      createIntrospector: (instance) => new Introspector(instance),
      createDriver: () => ({
        init: nothing,
        acquireConnection: async () => link,
        releaseConnection: nothing,
        destroy: nothing,
      }),
    },
  });
  return { dialect, db, query, countSetupChanges: () => setupChanges };
}
