// Logs each request's method, route pattern, status and duration. A URL, header,
// body or client address can identify a user, so none of them is logged.
import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

function getRoutePattern(
  request: Request,
  mountPaths: string[]
): string | null {
  const [, firstSegment] = request.originalUrl.split(/[/?]/);
  const mountPath = mountPaths.find(path => path === `/${firstSegment}`);
  if (!mountPath) return null;
  const { path = '/' } = (request.route ?? {}) as { path?: string };
  return path === '/' ? mountPath : mountPath + path;
}

export function createRequestLog(
  logger: Logger,
  mountPaths: string[]
): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('close', () => {
      const entry = {
        method: request.method,
        route: getRoutePattern(request, mountPaths),
        // Null if the client disconnected before the reply.
        status: response.headersSent ? response.statusCode : null,
        durationMs: Math.round(performance.now() - startMs),
      };
      logger.info(entry, 'Request');
    });
    next();
  };
}
