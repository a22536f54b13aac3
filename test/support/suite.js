import { after, afterEach, describe } from 'node:test';
import { startTestServer } from './server.js';
import { DATABASES } from '../../sample/storage.js';

// Far from every test company's zone, so that any use of the server's own zone shows.
process.env.TZ = 'America/Los_Angeles';

/** Declares the same tests once for each database. They share a server, so each makes its own company. */
export function describeOnEachDatabase(title, declareTests, start = startTestServer) {
  for (const database of DATABASES) {
    describe(`${title} (${database})`, async () => {
      const server = await start(database);
      after(() => server.stop());
      afterEach(() => server.setTime(null, { keepSessions: false }));
      await declareTests(server, database);
    });
  }
}
