// Bounds what request bodies can hold of the server: how long each may take, and how many one person sends at once.
import { once } from 'node:events';
import { Refusal, tooMany } from '../../core/common/errors.js';
import { createTurns } from '../turns.js';
import { sendError } from './errors.js';

const PROGRESS_MS = 20_000;
const PROGRESS_BYTES = 32 * 1024;
const SMALL_BODY_BYTES = 16 * 1024;
const BODIES_AT_ONCE = 6;
const BODIES_IN_LINE = 1000;
const LONGEST_WAIT_MS = 600_000;
// All who have no token share one line. It is short, since a real sign-in is small and never joins it.
const ANONYMOUS_BODIES_IN_LINE = 6;

/** The length that a request declares, which a chunked one leaves open. */
export const declaredBytes = ({ headers }) =>
  headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);

const tooSlow = () =>
  new Refusal(408, 'request_timeout', 'This arrived too slowly. Check your connection and try again.');

/** Ends a request whose body neither finishes nor moves on in `progressMs`. */
export function endStalledRequests(server, progressMs = PROGRESS_MS) {
  server.addHook('onRequest', (request, reply, done) => {
    if (declaredBytes(request) === 0) return done();
    const { raw } = request;
    const { socket } = raw;
    let { bytesRead } = socket;
    const timer = setInterval(() => {
      if (raw.complete || socket.destroyed) return clearInterval(timer);
      // A full buffer means that the server is the one not reading, as while the request waits its turn.
      const isMoving =
        socket.bytesRead - bytesRead >= PROGRESS_BYTES || raw.readableLength >= raw.readableHighWaterMark;
      ({ bytesRead } = socket);
      if (isMoving) return undefined;
      if (reply.raw.headersSent) return raw.destroy();
      reply.raw.once('close', () => raw.destroy());
      return sendError(tooSlow(), request, reply.header('connection', 'close'));
    }, progressMs).unref();
    raw.once('close', () => clearInterval(timer));
    return done();
  });
}

/** Returns the function that resolves when a large body may be read. Its turn lasts until it has its response. */
export function createBodyLine() {
  const turns = createTurns(BODIES_AT_ONCE);
  return async (personId, request, reply) => {
    if (declaredBytes(request) <= SMALL_BODY_BYTES || reply.raw.closed) return;
    const mostInLine = personId ? BODIES_IN_LINE : ANONYMOUS_BODIES_IN_LINE;
    if (turns.waitingOf(personId) >= mostInLine) {
      // Otherwise the whole body would be read, only to be dropped.
      reply.header('connection', 'close');
      throw tooMany(`Over the limit of ${mostInLine} large requests waiting. Try again shortly.`, 10);
    }
    const closed = once(reply.raw, 'close').catch(() => {});
    // Nothing is read from the connection meanwhile, which would soon pass for idle.
    const { socket } = request.raw;
    const idleMs = socket.timeout;
    socket.setTimeout(LONGEST_WAIT_MS);
    await new Promise((begin) => {
      turns.run(personId, () => {
        begin();
        return closed;
      });
    });
    socket.setTimeout(idleMs);
  };
}
