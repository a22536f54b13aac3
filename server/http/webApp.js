import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { notFound } from '../../core/common/errors.js';

const BUILT_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));

/** The policy's entry for the one script inside the page, which shows the first screen. */
function inlineScripts() {
  const page = `${BUILT_APP}/index.html`;
  const scripts = existsSync(page) ? readFileSync(page, 'utf8').matchAll(/<script>([^]*?)<\/script>/g) : [];
  return [...scripts].map(([, text]) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`);
}

// React Native for Web writes its styles at run time, and pdf.js decodes some images in WebAssembly.
const contentPolicy = () => ({
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...inlineScripts()],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  frameSrc: ['blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
});

const hasContentHash = (path) => /[.-][0-9a-f]{32}[.@]/.test(path);

/** Serves the built app under /app/. An address that names no file is a screen, and gets the app. */
export async function webApp(server) {
  server.addHook('onRequest', async (_, reply) => {
    reply.removeHeader('content-security-policy');
  });
  await server.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy() },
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
