import { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import { tooMany } from '../../core/common/errors.js';
import { Download } from '../../core/runtime/download.js';
import { createBodyLine } from './bodies.js';
import { withUpload } from './uploads.js';

// Per minute. Uploads count by person, so an office behind one address shares only the limits of signing in.
const RATE_LIMITS = {
  signIn: { max: 600 },
  forgot: { max: 60 },
  // A calendar service fetches everyone's feeds from a few addresses.
  feed: { max: 120, keyGenerator: (request) => request.params.token },
  upload: { max: 6000, keyGenerator: (request) => request.identity.caller.id },
};

const tokenOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

function createRateLimiters(server) {
  const limiterFor = (options) => {
    const count = server.createRateLimit({ timeWindow: 60_000, ...options });
    return async (request) => {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (isExceeded)
        throw tooMany(
          `Over the limit of ${options.max} a minute. Try again in ${ttlInSeconds} s.`,
          ttlInSeconds,
        );
    };
  };
  return Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, options]) => [name, limiterFor(options)]),
  );
}

async function sendDownload(reply, { name, mediaType, fileId, content, inline }, fileStore) {
  const stream = fileId ? await fileStore.read(fileId) : Readable.from(content, { objectMode: false });
  const disposition = contentDisposition(name, { type: inline ? 'inline' : 'attachment' });
  return reply.type(mediaType).header('content-disposition', disposition).send(stream);
}

/** Mounts the operations table. The caller is admitted before any of the body is read. */
export function mountOperations(server, application) {
  const { fileStore } = application.services;
  const rateLimiters = createRateLimiters(server);
  const waitForTurn = createBodyLine();
  server.decorateRequest('identity');

  for (const operation of application.operations) {
    const perform = ({ identity, params, query, body, headers }, upload) =>
      application.perform(operation, identity, {
        params,
        query,
        body,
        upload,
        idempotencyKey: headers['idempotency-key'],
      });

    server.route({
      method: operation.method,
      url: operation.path,
      async onRequest(request, reply) {
        request.identity = await application.admit(operation, tokenOf(request));
        if (operation.rateLimit) await rateLimiters[operation.rateLimit](request);
        await waitForTurn(request.identity?.caller.id, request, reply);
      },
      async handler(request, reply) {
        try {
          const limit = operation.uploadLimit?.(request.identity.caller);
          const { status, body } = await (limit
            ? withUpload(request, { limit, fileStore }, (upload) => perform(request, upload))
            : perform(request));
          reply.code(status);
          return body instanceof Download ? sendDownload(reply, body, fileStore) : body;
        } catch (error) {
          // A stalled upload fails after it has had its 408.
          if (reply.sent) return reply;
          throw error;
        }
      },
    });
  }
}
