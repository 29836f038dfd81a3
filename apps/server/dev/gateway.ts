import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import cors from 'cors';
import type { Express, RequestHandler, Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { renderInbox } from './inboxPage';
import type { MailCatcher } from './mailCatcher';
import type { PaymentProviderStandIn } from './payments/provider';
import { createPaymentRouter, createPurchasesRouter } from './payments/routes';

export const INBOX_PATH = '/dev/mail';
export const PURCHASES_PATH = '/dev/purchases';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const requireLoopbackClient: RequestHandler = (request, response, next) => {
  if (request.socket.remoteAddress === '127.0.0.1') next();
  else response.status(403).send('Open this page on the computer that runs the server.');
};

interface GatewayOptions {
  publicUrl: string;
  upstreamUrl: string;
  mailCatcher: MailCatcher;
  paymentProvider: PaymentProviderStandIn;
  downloadFaultRouter: Router;
}

/** Serves the stand-ins and CORS for the browser preview, and forwards the rest to Next.js. */
export function mountGateway(app: Express, server: Server, options: GatewayOptions): void {
  const nextProxy = createProxyMiddleware({ target: options.upstreamUrl });

  app.get(INBOX_PATH, requireLoopbackClient, (_request, response) => {
    response.send(renderInbox(options.mailCatcher.messages));
  });
  app.use(PURCHASES_PATH, requireLoopbackClient, createPurchasesRouter(options.paymentProvider));
  app.use(createPaymentRouter(options.paymentProvider, options.publicUrl));
  app.use(
    cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: ['Accept-Ranges', 'Content-Range', 'ETag'] }),
  );
  app.use(options.downloadFaultRouter);
  // The endpoints of `next dev` that read source files and open an editor.
  app.use(/^\/(__nextjs|_next\/mcp)[^/]*/, requireLoopbackClient);
  app.use(nextProxy);
  server.on('upgrade', (request, socket, head) =>
    nextProxy.upgrade(request, socket as Socket, head),
  );
}
