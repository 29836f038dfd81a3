import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards to PostgreSQL. `stop` then `resume` looks to a client like a restart. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;
  return {
    databaseUrl: proxyUrl.href,
    stop() {
      server.close();
      for (const socket of sockets) socket.resetAndDestroy();
    },
    async resume() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
