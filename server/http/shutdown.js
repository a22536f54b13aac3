const GRACE_MS = 30_000;
const CHECK_EVERY_MS = 50;

/**
 * Otherwise a connection whose request ends during shutdown stays open until it times out, as does one that
 * a browser opened ahead of need: Node does not count that as idle.
 */
export function closeConnectionsOnShutdown(fastify) {
  const { server } = fastify;
  const sockets = new Set();
  server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  function closeUnused() {
    server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  fastify.addHook('preClose', async () => {
    const closing = setInterval(closeUnused, CHECK_EVERY_MS).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
    server.once('close', () => [closing, deadline].forEach(clearTimeout));
  });
}
