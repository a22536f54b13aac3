import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { notFound } from '../../core/common/errors.js';

const BUILT_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));

// React Native for Web writes its styles at run time, and pdf.js decodes some images in WebAssembly.
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  frameSrc: ['blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const hasContentHash = (path) => /[.-][0-9a-f]{32}[.@]/.test(path);

/** Serves the built app under /app/. An address that names no file is a screen, and gets the app. */
export async function webApp(server) {
  server.addHook('onRequest', async (_, reply) => {
    reply.removeHeader('content-security-policy');
  });
  await server.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  await server.register(fastifyStatic, {
    root: BUILT_APP,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  server.get('/', (_, reply) => reply.redirect('/app/'));
  server.get('/app', (_, reply) => reply.redirect('/app/'));
  server.get('/app/*', (request, reply) => {
    const path = request.params['*'];
    const file = /\.[a-z]\w*$/i.test(path) ? path : 'index.html';
    if (/\0|\\|(^|\/)\.\.(\/|$)/.test(file)) throw notFound('file');
    return reply
      .header('cache-control', hasContentHash(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(file);
  });
}
