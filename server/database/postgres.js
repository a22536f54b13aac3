import pg from 'pg';
import { unavailable } from '../../core/common/errors.js';
import { createConnection } from '../../core/database/connection.js';

const CONNECT_WAIT_MS = 10_000;

// Connection lost, out of resources, shutting down, I/O failure, read-only after a failover.
const OUTAGE_STATES = /^(08|53|57|58|25006|3D000|55000)/;

// Counts and sums arrive as text by default. Ours stay far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map();

function nameOf(sql) {
  if (!statementNames.has(sql)) statementNames.set(sql, `statement${statementNames.size}`);
  return statementNames.get(sql);
}

function rethrow(error) {
  if (error instanceof pg.DatabaseError && !OUTAGE_STATES.test(error.code)) throw error;
  throw Object.assign(unavailable('The database cannot be reached. Try again shortly.'), { cause: error });
}

const connectionOver = (client) =>
  createConnection('postgres', async (text, values, isReused) => {
    const { rows, rowCount } = await client
      .query({ text, values, name: isReused ? nameOf(text) : undefined })
      .catch(rethrow);
    return { rows, changed: rowCount };
  });

const lockCall = (name, key) => `select ${name}(hashtextextended(${pg.escapeLiteral(key)}, 0));`;

const beginWith = ({ shared, exclusive }) =>
  `begin; ${shared ? lockCall('pg_advisory_xact_lock_shared', shared) : ''} ${lockCall('pg_advisory_xact_lock', exclusive)}`;

const ignore = () => {};

function createPool(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_WAIT_MS,
  });
  // A dropped connection fails the query that is using it. Unheard, the event would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return pool;
}

export function openPostgres(connectionString) {
  // Two pools, so that writes waiting for a lock cannot starve reads.
  const readers = createPool(connectionString);
  const writers = createPool(connectionString);
  const connections = new WeakMap();

  async function transaction(begin, work) {
    const client = await writers.connect().catch(rethrow);
    if (!connections.has(client)) connections.set(client, connectionOver(client));
    let broken;
    try {
      await client.query(begin).catch(rethrow);
      const result = await work(connections.get(client));
      await client.query('commit').catch(rethrow);
      return result;
    } catch (error) {
      broken = await client.query('rollback').then(ignore, (failure) => failure);
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    reader: connectionOver(readers),
    write: (lock, work) => transaction(beginWith(lock), work),
    snapshot: (work) => transaction('begin isolation level repeatable read read only', work),
    close: () => Promise.all([readers.end(), writers.end()]),
  };
}
