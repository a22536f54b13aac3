import { toInstant } from '../common/dates.js';
import { localDate } from './zone.js';
import { preparedOne } from '../database/prepared.js';
import { insertRows } from '../database/rows.js';

const findLatestWrite = preparedOne((db, p) =>
  db
    .selectFrom('auditEntries')
    .select('id')
    .where('companyId', '=', p.companyId)
    .orderBy('id', 'desc')
    .limit(1),
);

/**
 * What a use case works with: the connection (inside a write, its transaction), who is calling, one
 * reading of the clock, and the `services` that the host handed in.
 */
export class Context {
  #instant;

  #latestId;

  newId = () => this.services.newId(this.#latestId);

  constructor(services, connection, identity = {}) {
    this.services = services;
    this.connection = connection;
    this.db = connection.db;
    this.pause = services.pause;
    this.actAs(identity);
    this.now = services.clock();
    this.auditEntries = [];
    this.scheduledJobs = new Set();
    this.changedNothing = false;
  }

  actAs({ caller = null, company = null, sessionId = null }) {
    this.caller = caller;
    this.company = company;
    this.sessionId = sessionId;
  }

  /** Ids are the order of things, so a write's must follow the company's last write, whatever the clocks say. */
  async followLatestWrite(companyId) {
    if (companyId) this.#latestId = (await findLatestWrite(this, { companyId }))?.id;
  }

  get instant() {
    this.#instant ??= toInstant(this.now);
    return this.#instant;
  }

  /** The caller's own clock: their region's, or else the company's. */
  get timezone() {
    return this.caller?.timezone ?? this.company.timezone;
  }

  get today() {
    return localDate(this.timezone, this.now);
  }

  /**
   * Says what a write's audit row holds: `subjectId` (whose record it is), `recordId`, `changes` as
   * `{field: {from, to}}`, the `details` that its wording needs, and `kind` or `action` (a code) where they
   * differ from the operation's. `alsoKind` is a second kind under which it is listed. Each call is a row.
   */
  audit(entry) {
    this.auditEntries.push(entry);
  }

  /** Runs the event's listeners in turn, inside this transaction. If one throws, the whole write is undone. */
  async emit(event, details) {
    for (const [, listen] of this.services.listeners.get(event) ?? []) await listen(this, details);
  }

  /** For a write that found its work already done: it answers 200 and leaves no audit row. */
  unchanged() {
    this.changedNothing = true;
  }

  async saveAudit(defaults) {
    const rows = this.auditEntries.splice(0).map((entry) => {
      const {
        kind,
        alsoKind,
        action,
        subjectId,
        recordId,
        changes,
        details,
        actorId = this.caller?.id,
      } = { ...defaults, ...entry };
      const companyId = this.company.id;
      return {
        id: this.newId(),
        companyId,
        at: this.instant,
        actorId,
        subjectId,
        kind,
        alsoKind,
        action: this.services.wording.auditActions.requireCode(action),
        recordId,
        changes,
        details: details ?? null,
      };
    });
    await insertRows(this, 'auditEntries', rows);
  }
}

/** The fields of `after` that differ from `before`, in the audit log's `{field: {from, to}}` form. */
export const describeChanges = (before, after) =>
  Object.fromEntries(
    Object.entries(after)
      .map(([field, to]) => [field, { from: before[field] ?? null, to }])
      .filter(([, { from, to }]) => JSON.stringify(from) !== JSON.stringify(to)),
  );
