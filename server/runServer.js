import { describeFault } from './http/errors.js';
import { createHttpServer } from './http/server.js';
import { startJobRunner } from './jobs/runner.js';
import { openApplication } from './services.js';
import { sweeperJobs } from './sweeper.js';

/** A listening server. `stop` finishes the requests in flight before it closes the database. */
export async function runServer({ port, host, trustProxy, logStream, iosApp, androidApp, ...storage }) {
  const application = await openApplication(storage);
  const http = await createHttpServer(application, { trustProxy, logStream, iosApp, androidApp });
  const reportFault = (error) => http.log.error({ fault: describeFault(error) }, 'background_work_failed');
  let jobs;
  try {
    jobs = await startJobRunner(application, { ...application.services.jobs, ...sweeperJobs }, reportFault);
    await http.listen({ port, host });
  } catch (error) {
    await jobs?.stop();
    await application.close();
    throw error;
  }

  return {
    application,
    runDueJobs: jobs.runDue,
    url: http.listeningOrigin,
    async stop() {
      await Promise.all([http.close(), jobs.stop()]);
      await application.close();
    },
  };
}
