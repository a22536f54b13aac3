import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';

const EXAMPLES = new URL('./walk/', import.meta.url);

export const routeOf = ({ method, path }) => `${method} ${path}`;

/** A company that holds one of every record, with a request that succeeds for each route that takes input. */
export async function createFullCompany(server) {
  const company = await server.createCompany();
  const people = { admin: company.admin, ...(await company.hireTeam()) };
  const examples = {};
  for (const file of readdirSync(EXAMPLES)) {
    const { createRecords } = await import(new URL(file, EXAMPLES));
    Object.assign(examples, await createRecords({ ...people, company, server }));
  }
  return { ...company, ...people, examples };
}

export function send(caller, { method, path }, { params = {}, query = {}, body, file } = {}) {
  const filled = path.replace(/:(\w+)/g, (_, name) => params[name] ?? 'missing');
  const address = `${filled}?${new URLSearchParams(query)}`;
  return file ? caller.try.upload(file, 'file', address) : caller.try[method.toLowerCase()](address, body);
}

export async function readEveryTable(db) {
  const tables = (await db.introspection.getTables()).map(({ name }) => name).sort();
  return Object.fromEntries(
    await Promise.all(tables.map(async (table) => [table, await db.selectFrom(table).selectAll().execute()])),
  );
}

export async function fingerprintTables(db) {
  const digest = (rows) =>
    createHash('sha256')
      .update(
        rows
          .map((row) => JSON.stringify(row))
          .sort()
          .join(),
      )
      .digest('hex');
  return Object.fromEntries(
    Object.entries(await readEveryTable(db)).map(([table, rows]) => [table, digest(rows)]),
  );
}

/** Each value inside a body, with its path and a function that answers the body with that value replaced. */
export function* placesIn(container, path = [], rebuild = (whole) => whole) {
  for (const [key, value] of Object.entries(container)) {
    const replace = (other) => rebuild(Object.assign(structuredClone(container), { [key]: other }));
    yield { field: [...path, key].join('.'), value, replace };
    if (value && typeof value === 'object') yield* placesIn(value, [...path, key], replace);
  }
}
