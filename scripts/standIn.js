// Serves the web app with the stand-in inside it. There is no backend: everything lives in the page.
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { buildWebApp } from './build.js';
import { APP_DIR } from './support/expo.js';

const root = await buildWebApp({
  outDir: path.join(APP_DIR, '.expo', 'stand-in'),
  env: { EXPO_PUBLIC_STAND_IN: '1' },
});
const server = Fastify()
  .register(fastifyStatic, { root, prefix: '/app/' })
  .get('/', (_, reply) => reply.redirect('/app/'))
  .setNotFoundHandler((_, reply) => reply.code(200).sendFile('index.html'));
const url = await server.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 8082) });

console.log(`The app is running on the stand-in at ${url}/app/
Press "Stand-in" at the top for the sign-ins and the switches. Reloading the page starts afresh.`);
