// What can stand between a server and PostgreSQL. Each answers the `storage` that goes through it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { eventually } from '../../sample/eventually.js';
import { administer } from '../../sample/storage.js';

const PGBOUNCER = '/usr/sbin/pgbouncer';

/** CI may not skip its tests. */
export const hasPgBouncer = Boolean(process.env.CI) || existsSync(PGBOUNCER);

function through(storage, port) {
  const { href } = Object.assign(new URL(storage.databaseUrl), { hostname: '127.0.0.1', port });
  return { ...storage, databaseUrl: href, flags: ['--data', storage.data, '--database-url', href] };
}

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** After `silence()`, the connections that are open pass nothing more, not even their end. New ones work. */
export async function startRelay(test, storage) {
  const { hostname, port } = new URL(storage.databaseUrl);
  const sockets = [];
  const relay = createServer({ allowHalfOpen: true }, (client) => {
    const database = connect({ host: hostname, port: port || 5432, allowHalfOpen: true });
    sockets.push(...[client, database].map((socket) => socket.on('error', () => {})));
    client.pipe(database).pipe(client);
  });
  test.after(() => {
    relay.close();
    sockets.forEach((socket) => socket.destroy());
  });
  return {
    storage: through(storage, await listen(relay)),
    silence: () => sockets.forEach((socket) => socket.unpipe()),
  };
}

/** In transaction mode, with so few connections that every client's statements meet on them. */
export async function startPgBouncer(test, storage) {
  const probe = createServer();
  const ownPort = await listen(probe);
  await once(probe.close(), 'close');

  const { hostname, port, username, password } = new URL(storage.databaseUrl);
  const settings = join(storage.data, 'pgbouncer.ini');
  const lines = [
    '[databases]',
    `* = host=${hostname} port=${port || 5432} user=${username} ${password && `password=${password}`}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${ownPort}`,
    'unix_socket_dir =',
    'auth_type = any',
    'pool_mode = transaction',
    'default_pool_size = 3',
    process.getuid() === 0 ? 'user = nobody' : '',
  ];
  await writeFile(settings, lines.join('\n'));
  const pooler = spawn(PGBOUNCER, [settings], { stdio: 'ignore' });
  test.after(() => pooler.kill('SIGKILL'));

  const pooled = through(storage, ownPort);
  await eventually(() => administer('select 1', pooled.databaseUrl));
  return pooled;
}
