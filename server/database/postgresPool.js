import { hash } from 'node:crypto';
import { Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import pg from 'pg';
import { unavailable } from '../../core/common/errors.js';

const MOST_CONNECTIONS = 20;

// After a failover, open connections can go silent without closing. One that is used is dropped after this long
// without an answer, and one that is not after as long idle, so all are replaced within twice this time.
const ANSWER_WAIT_MS = 10_000;

const GOODBYE_WAIT_MS = 1000;

export const LOCK_NOT_AVAILABLE = '55P03';

// Connection lost, out of resources, shutting down, I/O failure, read-only after a failover, waited too long.
const OUTAGE_STATES = /^(08|53|57|58|25006|25P03|3D000|55000|55P03)/;

// Counts and sums arrive as text by default. Ours stay far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function explain(error) {
  if (error instanceof pg.DatabaseError && !OUTAGE_STATES.test(error.code)) throw error;
  throw Object.assign(unavailable('The database cannot be reached. Try again shortly.'), { cause: error });
}

const ignore = () => {};

export function openPool(connectionString) {
  const sockets = new Set();
  const direct = new WeakSet();
  const pool = new pg.Pool({
    connectionString,
    types,
    max: MOST_CONNECTIONS,
    pipeline: true,
    keepAlive: true,
    connectionTimeoutMillis: ANSWER_WAIT_MS,
    idleTimeoutMillis: ANSWER_WAIT_MS,
    stream() {
      const socket = new Socket().once('close', () => sockets.delete(socket));
      sockets.add(socket);
      return socket;
    },
    async onConnect(client) {
      // A dropped connection fails the query that is using it. Unheard, the event would end the process.
      client.on('error', ignore);
      // A pooler greets with a process id of its own making. Behind one, a named statement would not stay ours.
      const { rows } = await client.query({
        text: 'select pg_backend_pid() as id',
        query_timeout: ANSWER_WAIT_MS,
      });
      if (rows[0].id === client.processID) direct.add(client);
    },
  }).on('error', ignore);

  async function run(client, text, values, { isReused, unhurried }) {
    // Statements that are asked for side by side leave in one packet.
    const { stream } = client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());

    const name = isReused && direct.has(client) ? hash('sha256', text, 'base64url') : undefined;
    const query = { name, text, values, query_timeout: unhurried ? 0 : ANSWER_WAIT_MS };
    const { rows, rowCount, command } = await client.query(query).catch(explain);
    return { rows, changed: rowCount, command };
  }

  return {
    /** Lends one connection to `use(execute)`. An `unhurried` one may take any time to answer. */
    async borrow(use, { unhurried = false } = {}) {
      const client = await pool.connect().catch(explain);
      let isLost = false;
      // A pooler may hand its connection to another client in the middle of a pipeline.
      const send = direct.has(client) ? (statement) => statement() : pLimit(1);
      const execute = (sql, values = [], { isReused } = {}) =>
        send(() => run(client, sql, values, { isReused, unhurried })).catch((error) => {
          isLost ||= error.status === 503 && error.cause.code !== LOCK_NOT_AVAILABLE;
          throw error;
        });
      try {
        return await use(execute);
      } finally {
        client.release(isLost || client.getTransactionStatus() !== 'I');
      }
    },

    /** A silent connection never answers the goodbye, and would keep the process alive. */
    async close() {
      await Promise.race([pool.end(), setTimeout(GOODBYE_WAIT_MS, null, { ref: false })]);
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
