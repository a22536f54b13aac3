import { MAIL_FROM, PUBLIC_URL, startMailServer } from '../../sample/mailServer.js';
import { openSmtp } from '../../server/mail/smtp.js';
import { startTestServer } from './server.js';

/** A test server whose mail goes to `server.mail`, a real SMTP server. A test may change `server.smtp`. */
export async function startMailingServer(database, { perMinute = 100_000 } = {}) {
  const mail = await startMailServer();
  const smtp = { host: '127.0.0.1', port: mail.port };
  const server = await startTestServer(database, {
    publicUrl: PUBLIC_URL,
    mail: { from: { address: MAIL_FROM }, perMinute, open: (signal) => openSmtp(smtp, signal) },
  });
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
