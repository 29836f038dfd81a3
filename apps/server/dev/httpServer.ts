import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpServer {
  server: Server;
  port: number;
  /** The loopback URL. */
  url: string;
  stop(): Promise<void>;
}

/** Port 0 selects a free port. */
export async function startHttpServer(
  listener: RequestListener,
  port = 0,
  host = '127.0.0.1',
): Promise<HttpServer> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  return {
    server,
    port: boundPort,
    url: `http://127.0.0.1:${boundPort}`,
    async stop(): Promise<void> {
      server.close();
      server.closeAllConnections();
    },
  };
}
