import { describeFault } from './http/errors.js';
import { createHttpServer } from './http/server.js';
import { startJobRunner } from './jobs/runner.js';
import { mailJobs } from './mail/sender.js';
import { openApplication } from './services.js';
import { sweeperJobs } from './sweeper.js';

/** A listening server. `stop` finishes the requests in flight before it closes the database. */
export async function runServer({ port, host, trustProxy, logStream, iosApp, androidApp, mail, ...storage }) {
  const application = await openApplication({ ...storage, sendsMail: Boolean(mail) });
  const http = await createHttpServer(application, { trustProxy, logStream, iosApp, androidApp });
  const reportFault = (error) => http.log.error({ fault: describeFault(error) }, 'background_work_failed');
  let jobs;
  try {
    const kinds = { ...application.services.jobs, ...sweeperJobs, ...(mail && mailJobs(mail)) };
    jobs = await startJobRunner(application, kinds, reportFault);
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
