// Sending a statement costs more than running it. `pg` ends each with a Sync, which the server answers in a
// packet of its own, and asks for its columns every time. A batch does both once.
import pg from 'pg';
import { rowBuilderFor } from './rowBuilder.js';

// Counts and sums arrive as text by default. Ours stay far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map();
const preparedOn = new WeakMap();

function nameOf(sql) {
  if (!statementNames.has(sql)) statementNames.set(sql, `statement${statementNames.size}`);
  return statementNames.get(sql);
}

const toText = (value) => (value === null ? null : String(value));

function rowReaderFor(columns) {
  const parsers = columns.map(({ dataTypeID }) => types.getTypeParser(dataTypeID));
  const toRow = rowBuilderFor(columns);
  return (texts) => toRow(texts.map((text, index) => (text === null ? null : parsers[index](text))));
}

/** A "submittable", which is how `pg` takes a query that speaks the protocol itself, as pg-cursor does. */
class Batch {
  answers = [];

  rows = [];

  /** `rowReaders` has an entry for each statement that this connection has prepared. */
  constructor(statements, rowReaders, finish) {
    Object.assign(this, { statements, rowReaders, finish });
  }

  submit(connection) {
    connection.stream.cork();
    for (const { sql, parameters, isReused } of this.statements) {
      const name = isReused ? nameOf(sql) : '';
      const isNew = !isReused || !this.rowReaders.has(sql);
      if (isNew) {
        // A statement that failed on its first run may or may not have been prepared.
        connection.close({ type: 'S', name });
        connection.parse({ text: sql, name });
      }
      connection.bind({ statement: name, values: parameters, valueMapper: toText });
      if (isNew) connection.describe({ type: 'P' });
      connection.execute();
    }
    connection.sync();
    connection.stream.uncork();
  }

  get running() {
    return this.statements[this.answers.length];
  }

  handleRowDescription({ fields }) {
    this.readRow = rowReaderFor(fields);
  }

  handleDataRow({ fields }) {
    this.readRow ??= this.rowReaders.get(this.running.sql);
    this.rows.push(this.readRow(fields));
  }

  handleCommandComplete({ text }) {
    const { sql, isReused } = this.running;
    if (isReused && !this.rowReaders.has(sql)) this.rowReaders.set(sql, this.readRow);
    this.answers.push({ rows: this.rows, changed: Number(/\d*$/.exec(text)[0]) });
    this.rows = [];
    this.readRow = undefined;
  }

  handleError(error) {
    this.finish({ answers: this.answers, error });
  }

  handleReadyForQuery() {
    this.finish({ answers: this.answers });
  }
}

/**
 * Runs `[{sql, parameters, isReused}]` in order, in one round trip, and gives their `answers`. With an
 * `error`, those stop at the statement that failed, and the later ones did not run.
 */
export function runBatch(client, statements) {
  if (!preparedOn.has(client)) preparedOn.set(client, new Map());
  return new Promise((resolve) => {
    client.query(new Batch(statements, preparedOn.get(client), resolve));
  });
}
