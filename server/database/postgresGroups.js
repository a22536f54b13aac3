// Writes to different people of a company that arrive together share one transaction, and so its round trips and its
// flush of the disk. If any fails or is refused, all are undone and each runs again alone.
import { setImmediate } from 'node:timers/promises';
import { changesSetup } from '../../core/database/setupTables.js';

// A group's statements run one after another, so a larger one would leave the database's other cores idle.
const MOST_IN_A_GROUP = 6;

/** A savepoint would undo the others' changes too, and a change of set-up would be kept by them before it is stored. */
export const mustRunAlone = (sql) => sql.startsWith('savepoint') || changesSetup(sql);

/** As `Promise.all`, but a failure waits for the rest, so that nothing uses the connection after its rollback. */
const allOnceSettled = (promises) => Promise.allSettled(promises).then(() => Promise.all(promises));

function intoGroups(writes) {
  const groups = [];
  for (const write of writes) {
    const fits = (group) =>
      group.length < MOST_IN_A_GROUP &&
      group.every(({ lock }) => lock.shared === write.lock.shared && lock.exclusive !== write.lock.exclusive);
    const group = groups.find(fits);
    if (group) group.push(write);
    else groups.push([write]);
  }
  return groups;
}

/** Makes the database's `write` from `transact(locks, work, opening)`. */
export function writerOver(transact) {
  const waiting = [];

  const runAlone = ({ lock, work, opening, resolve, reject }) =>
    transact([lock], work, opening).then(resolve, reject);

  async function runTogether(group) {
    // Every process takes its locks in one order, so no two wait for each other.
    const locks = group.map(({ lock }) => lock).sort((a, b) => (a.exclusive < b.exclusive ? -1 : 1));
    try {
      const results = await transact(
        locks,
        (connection, opened) =>
          allOnceSettled(group.map(async ({ work }, at) => work(connection, opened[at]))),
        (connection) => allOnceSettled(group.map(async ({ opening }) => opening?.(connection))),
      );
      group.forEach(({ resolve }, at) => resolve(results[at]));
    } catch (error) {
      // After an outage nobody knows whether the commit was made, so nothing may run twice.
      group.forEach(error.status === 503 ? ({ reject }) => reject(error) : runAlone);
    }
  }

  function runWaiting() {
    for (const group of intoGroups(waiting.splice(0))) {
      if (group.length > 1) runTogether(group);
      else runAlone(group[0]);
    }
  }

  return (lock, work, opening) =>
    new Promise((resolve, reject) => {
      const write = { lock, work, opening, resolve, reject };
      if (!lock.shared) runAlone(write);
      else if (waiting.push(write) === 1) setImmediate().then(runWaiting);
    });
}
