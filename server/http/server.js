import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { notFound } from '../../core/common/errors.js';
import { LIMITS } from '../../core/common/limits.js';
import { appLinks } from './appLinks.js';
import { endStalledRequests } from './bodies.js';
import { sendError } from './errors.js';
import { mountOperations } from './routes.js';
import { closeConnectionsOnShutdown } from './shutdown.js';
import { webApp } from './webApp.js';

const IDLE_CONNECTION_MS = 120_000;
const LONGEST_REQUEST_MS = 3_600_000;

// The web app replaces these with its own.
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

function acceptJson(server) {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  // Many clients declare JSON on a request that has no body.
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parse(request, text, done),
  );
}

/** Requests are not logged, since their addresses can hold signed links and names. */
export async function createHttpServer(
  application,
  { trustProxy = false, logStream = process.stderr, progressMs, iosApp, androidApp } = {},
) {
  const server = Fastify({
    logger: {
      level: 'warn',
      stream: logStream,
      base: null,
      serializers: { req: () => undefined, res: () => undefined },
    },
    bodyLimit: LIMITS.jsonBytes,
    connectionTimeout: IDLE_CONNECTION_MS,
    requestTimeout: LONGEST_REQUEST_MS,
    frameworkErrors: sendError,
    return503OnClosing: false,
    trustProxy,
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) => sendError(notFound('route'), request, reply));
  server.addHook('onRequest', (_, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  closeConnectionsOnShutdown(server);
  endStalledRequests(server, progressMs);
  acceptJson(server);

  await server.register(multipart);
  await server.register(rateLimit, { global: false });
  mountOperations(server, application);

  let description;
  server.get('/openapi.json', async () => {
    description ??= (await import('./openapi.js')).describeApi(application.operations);
    return description;
  });
  await server.register(appLinks, { iosApp, androidApp });
  await server.register(webApp);
  return server;
}
