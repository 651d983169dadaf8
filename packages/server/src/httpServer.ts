// The HTTP listener: timeouts, replies to malformed HTTP, and graceful shutdown.
import { once } from 'node:events';
import {
  createServer,
  IncomingMessage,
  ServerResponse,
  STATUS_CODES,
  type Server,
  type ServerOptions,
} from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import type { Express, Request, Response } from 'express';
import { createRefusal } from './services/httpError';

// Longer than a proxy's usual 60 s, so that it never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;
const DRAIN_TIMEOUT_MS = 10_000;
const DRAIN_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  /** Refuses new connections, and resolves when the open requests have finished. */
  stop: () => Promise<void>;
}

// Node's own reply to a request that it cannot parse has no error body.
function refuseMalformedRequest(
  error: NodeJS.ErrnoException,
  socket: Duplex
): void {
  const { status, code, message } = createRefusal(
    error.code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'bad_request'
  );
  const body = JSON.stringify({ error: { code, message } });
  const reply = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  if (socket.writable) socket.write(reply.join('\r\n'));
  socket.destroy();
}

async function drainServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle now. A busy keep-alive
  // connection is ended after its next reply, or once it becomes idle.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const poller = setInterval(
    () => server.closeIdleConnections(),
    DRAIN_POLL_INTERVAL_MS
  );
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_TIMEOUT_MS
  );
  await once(server.close(), 'close');
  clearInterval(poller);
  clearTimeout(deadline);
}

/**
 * Express sets the prototype of each request and response, and a changed
 * prototype slows every later property access. Instances of these classes have
 * the app's prototypes from the start.
 */
function bindMessageClasses(app: Express): ServerOptions {
  class AppRequest extends IncomingMessage {}
  class AppResponse<
    Message extends IncomingMessage = IncomingMessage,
  > extends ServerResponse<Message> {}
  Object.setPrototypeOf(AppRequest.prototype, app.request);
  Object.setPrototypeOf(AppResponse.prototype, app.response);
  app.request = AppRequest.prototype as Request;
  app.response = AppResponse.prototype as Response;
  return { IncomingMessage: AppRequest, ServerResponse: AppResponse };
}

export async function startHttpServer(
  app: Express,
  host: string,
  port: number
): Promise<RunningServer> {
  const server = createServer(
    {
      ...bindMessageClasses(app),
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    },
    app
  );
  server.on('clientError', refuseMalformedRequest);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    throw new Error(
      `Cannot listen on HOST ${host} and PORT ${port}: ${(cause as Error).message}`,
      { cause }
    );
  }
  const urlHost = isIPv6(host) ? `[${host}]` : host;
  return {
    url: `http://${urlHost}:${(server.address() as AddressInfo).port}`,
    stop: () => drainServer(server),
  };
}
