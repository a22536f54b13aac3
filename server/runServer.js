import { startBackgroundWork } from './background.js';
import { describeFault } from './http/errors.js';
import { createHttpServer } from './http/server.js';
import { openApplication } from './services.js';
import { startSweeper } from './sweeper.js';

/** A listening server. `stop` finishes the requests in flight before it closes the database. */
export async function runServer({ port, host, trustProxy, logStream, ...storage }) {
  const application = await openApplication(storage);
  const http = await createHttpServer(application, { trustProxy, logStream });
  try {
    await http.listen({ port, host });
  } catch (error) {
    await application.close();
    throw error;
  }
  const reportFault = (error) => http.log.error({ fault: describeFault(error) }, 'background_work_failed');
  const stopBackgroundWork = startBackgroundWork(application, reportFault);
  const stopSweeper = startSweeper(application, reportFault);

  return {
    application,
    url: http.listeningOrigin,
    async stop() {
      await Promise.all([http.close(), stopBackgroundWork(), stopSweeper()]);
      await application.close();
    },
  };
}
