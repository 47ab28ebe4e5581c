import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards connections to `databaseUrl`, so that a test can cut them as a restart would. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    startOutage() {
      isAvailable = false;
      sockets.forEach(socket => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
    stop: () => once(proxy.close(), 'close'),
  };
}
