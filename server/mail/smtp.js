import { connect } from 'node:net';
import { createTransport } from 'nodemailer';

const PATIENCE_MS = 30_000;

/** The server's own words can quote an address, so only a cause is kept. `isGeneral` would stop any other mail too. */
function toFailure({ code, command, responseCode, message }) {
  const isPermanent = responseCode >= 500;
  if (responseCode && ['RCPT TO', 'DATA'].includes(command)) {
    const refusal = command === 'DATA' ? 'message_refused' : 'recipient_refused';
    return { cause: isPermanent ? refusal : 'deferred', isPermanent };
  }
  const general = (cause) => ({ cause, isGeneral: true });
  if (code === 'EAUTH' || responseCode === 530) return general('sign_in_refused');
  // Nodemailer replaces the code of a certificate's error with that of any socket's.
  if (code === 'ETLS' || (code === 'ESOCKET' && /certificate|SSL routines/i.test(message)))
    return general('not_secure');
  if (command === 'MAIL FROM' && isPermanent) return general('sender_refused');
  if (code === 'ETIMEDOUT') return general('timed_out');
  return general(responseCode && !isPermanent ? 'deferred' : 'unreachable');
}

/** A connection that is opened by the first mail and kept for the next. `send` returns a failure, or null. */
export function openSmtp({ host, port, secure, auth, patienceMs = PATIENCE_MS }, signal) {
  let socket;
  const transport = createTransport({
    host,
    port,
    secure,
    auth,
    requireTLS: Boolean(auth),
    tls: { rejectUnauthorized: true },
    pool: true,
    maxConnections: 1,
    maxRequeues: 0,
    connectionTimeout: patienceMs,
    greetingTimeout: patienceMs,
    socketTimeout: 2 * patienceMs,
    // Closing a transport waits for the mail under way, so a stopping server needs the socket to end a hung one.
    getSocket(_, callback) {
      socket = connect({ host, port, noDelay: true });
      callback(null, { connection: socket });
    },
  });
  const interrupt = () => socket?.destroy(new Error('The sending was stopped.'));
  signal.addEventListener('abort', interrupt);
  return {
    send: (message) => transport.sendMail(message).then(() => null, toFailure),
    close() {
      signal.removeEventListener('abort', interrupt);
      transport.close();
    },
  };
}
