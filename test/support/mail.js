import { mailOptions, startMailServer } from '../../sample/mailServer.js';
import { startTestServer } from './server.js';

/** A test server whose mail goes to `server.mail`, a real SMTP server. A test may change `server.smtp`. */
export async function startMailingServer(database, { perMinute } = {}) {
  const mail = await startMailServer();
  const { smtp } = mail;
  const server = await startTestServer(database, mailOptions(smtp, perMinute));
  const { stop } = server;
  return Object.assign(server, {
    mail,
    smtp,
    /** Sends all that is due, and returns the mail that arrived since the last call. */
    async takeMail() {
      // One job can queue the mail that another sends.
      await server.runDueJobs();
      await server.runDueJobs();
      return mail.received.splice(0);
    },
    stop: () => stop().then(mail.stop),
  });
}
