import pLimit from 'p-limit';

/** Runs at most `concurrency` of one person's tasks at a time. `waitingOf` counts those still in line. */
export function createTurns(concurrency) {
  const lines = new Map();
  return {
    waitingOf: (personId) => lines.get(personId)?.limit.pendingCount ?? 0,

    async run(personId, task) {
      if (!lines.has(personId)) lines.set(personId, { limit: pLimit(concurrency), tasks: 0 });
      const line = lines.get(personId);
      line.tasks += 1;
      try {
        return await line.limit(task);
      } finally {
        line.tasks -= 1;
        if (line.tasks === 0) lines.delete(personId);
      }
    },
  };
}
