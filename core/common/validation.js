import { ValidationError } from 'yup';
import { invalid } from './errors.js';
import { LIMITS } from './limits.js';

const STRICT = { strict: true, abortEarly: false, disableStackTrace: true };

// NUL and lone surrogates cannot be stored alike in both databases.
const UNSTORABLE = /\0|\p{Surrogate}/u;

export const isStorable = (text) => !UNSTORABLE.test(text);

const refuseAt = (path, message) => invalid({ [path.join('.') || 'body']: message });

/** Trims every string but a password, and refuses what no schema should have to think about. */
function tidy(value, path) {
  if (typeof value === 'string') {
    if (!isStorable(value)) throw refuseAt(path, 'Contains a character that cannot be stored.');
    return path.length === 1 && /password$/i.test(path[0]) ? value : value.trim();
  }
  if (typeof value === 'number' && !Number.isFinite(value)) throw refuseAt(path, 'Must be a number.');
  if (value === null || typeof value !== 'object') return value;
  if (path.length >= LIMITS.jsonDepth) throw refuseAt(path, 'Is nested too deeply.');
  if (Array.isArray(value)) return value.map((entry, index) => tidy(entry, [...path, index]));
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, entry]) => entry !== undefined)
      .map(([key, entry]) => [tidy(key, path), tidy(entry, [...path, key])]),
  );
}

const dottedPath = (path) => (path || 'body').replace(/\["?(.*?)"?\]/g, '.$1').replace(/^\./, '');

/** Returns the tidied value, or throws a 422 that names each field at fault. */
export function validate(schema, value) {
  try {
    return schema.validateSync(tidy(value, []), STRICT);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const firstByPath = new Map();
    for (const problem of error.inner) {
      const path = dottedPath(problem.path);
      if (!firstByPath.has(path)) firstByPath.set(path, problem.message);
    }
    throw invalid(Object.fromEntries(firstByPath));
  }
}

/** What `validate` would refuse, as `{path: message}`, or null. Forms ask this before they send. */
export function findProblems(schema, value) {
  try {
    validate(schema, value);
    return null;
  } catch (error) {
    if (!error.details) throw error;
    return error.details.fields;
  }
}

const QUERY_CASTS = {
  number: (text) => (/^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text),
  boolean: (text) => (text === 'true' || text === 'false' ? text === 'true' : text),
  string: (text) => text,
};

/** A query string holds only text, so its numbers and flags are read first. An empty value is left out. */
export function validateQuery(schema, query) {
  const given = Object.entries(schema.fields).filter(
    ([key, field]) => (query[key] ?? '') !== '' || !field.spec.optional,
  );
  if (given.length === 0) return {};
  return validate(
    schema,
    Object.fromEntries(given.map(([key, { type }]) => [key, QUERY_CASTS[type](query[key])])),
  );
}

/** A write must not go ahead as if a misspelt or empty `dryRun` had not been sent. */
export function requireExactQuery(schema, query) {
  for (const [key, value] of Object.entries(query)) {
    if (value === undefined) continue;
    if (!Object.hasOwn(schema?.fields ?? {}, key)) throw invalid({ [key]: 'Unknown parameter.' });
    if (value === '') throw invalid({ [key]: 'Give it a value, or leave it out.' });
  }
}
