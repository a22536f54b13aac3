import { SESSION_LIFE_MS } from '../../core/accounts/sessions.js';
import { runServer } from '../../server/runServer.js';
import { createClient } from '../../sample/client.js';
import { createCompany } from '../../sample/company.js';
import { createStorage } from '../../sample/storage.js';

/** The real server on an empty database and a free port, with a clock that a test can set. */
export async function startTestServer(database = 'sqlite', options = {}) {
  const storage = await createStorage(database);
  let fixedTime = null;
  const clock = () => fixedTime ?? Date.now();
  const start = (port) =>
    runServer({
      data: storage.data,
      databaseUrl: storage.databaseUrl,
      host: '127.0.0.1',
      port,
      clock,
      ...options,
    });
  let running = await start(0);

  const server = {
    storage,
    url: running.url,
    anonymous: createClient(running.url),
    get application() {
      return running.application;
    },
    /** Kysely, for reading what no route shows. */
    get db() {
      return running.application.reading().db;
    },
    createCompany: (settings) => createCompany(server, settings),

    /**
     * Stops the clock at an instant, and waits for the jobs that then fall due; null lets it run again.
     * People stay signed in unless told otherwise.
     */
    async setTime(instant, { keepSessions = true, runJobs = true } = {}) {
      const time = instant === null ? null : new Date(instant).getTime();
      const now = time ?? Date.now();
      if (keepSessions) {
        await running.application.write({}, ({ db }) =>
          db
            .updateTable('sessions')
            .set({ lastUsedAt: now })
            .where('lastUsedAt', '<', now - SESSION_LIFE_MS / 2)
            .execute(),
        );
      }
      fixedTime = time;
      if (runJobs) await running.runDueJobs();
    },

    runDueJobs: () => running.runDueJobs(),

    async restart() {
      await running.stop();
      running = await start(Number(new URL(server.url).port));
    },

    async stop() {
      await running.stop();
      await storage.remove();
    },
  };
  return server;
}
