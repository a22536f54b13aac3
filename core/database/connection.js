import {
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

export const DIALECTS = {
  sqlite: { Adapter: SqliteAdapter, Compiler: SqliteQueryCompiler, Introspector: SqliteIntrospector },
  postgres: { Adapter: PostgresAdapter, Compiler: PostgresQueryCompiler, Introspector: PostgresIntrospector },
};

const nothing = async () => {};

// Both databases keep a flag as 0 or 1, and a list or an object as JSON text.
function toStored(value) {
  if (typeof value === 'boolean') return Number(value);
  if (value === undefined) throw new Error('A query was given undefined. Pass null for NULL.');
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/**
 * Puts Kysely over a driver's `execute(sql, parameters, {isReused})`, which answers
 * `{rows, changed}`. Transactions are the database's `write`, not Kysely's.
 */
export function createConnection(dialect, execute) {
  const { Adapter, Compiler, Introspector } = DIALECTS[dialect];
  const query = (sql, parameters = [], options = {}) => execute(sql, parameters.map(toStored), options);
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
  return { dialect, db, query };
}

/** Gives `work` a connection that ends with it, so that a statement left running cannot join the next transaction. */
export async function withConnection(dialect, execute, work) {
  let isOpen = true;
  const connection = createConnection(dialect, (...statement) => {
    if (!isOpen) throw new Error('This transaction has ended.');
    return execute(...statement);
  });
  try {
    return await work(connection);
  } finally {
    isOpen = false;
  }
}
