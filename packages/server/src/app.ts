// Builds the Express application: middleware, routers and the error handler.
import express, { type Express, type Router } from 'express';
import type { Logger } from 'pino';
import type { ServerConfig } from './config/environment';
import { createEntitlementGuard } from './middleware/authentication';
import { createErrorHandler } from './middleware/errorHandler';
import { createJsonParser } from './middleware/jsonBody';
import { createRequestLimit } from './middleware/requestLimit';
import { createRequestLog } from './middleware/requestLog';
import { createSecurityHeaders } from './middleware/securityHeaders';
import { buildAccountRouter } from './routes/account';
import { buildAuthRouter } from './routes/auth';
import { buildDiagnosticsRouter } from './routes/diagnostics';
import { buildFirmwareRouter } from './routes/firmware';
import { buildHealthRouter } from './routes/health';
import { buildHistoryRouter } from './routes/history';
import { buildMapsRouter } from './routes/maps';
import { buildPlacesRouter } from './routes/places';
import { buildProfileRouter } from './routes/profile';
import { buildWearablesRouter } from './routes/wearables';
import type { Services } from './services';
import { createRefusal } from './services/httpError';

function buildRouters(services: Services): Record<string, Router> {
  const entitlementGuard = createEntitlementGuard(services.sessions);
  return {
    '/maps': buildMapsRouter(services.maps, entitlementGuard),
    '/health': buildHealthRouter(services),
    '/auth': buildAuthRouter(services),
    '/account': buildAccountRouter(services),
    '/profile': buildProfileRouter(services),
    '/places': buildPlacesRouter(services),
    '/history': buildHistoryRouter(services),
    '/wearables': buildWearablesRouter(services),
    '/firmware': buildFirmwareRouter(services),
    '/diagnostics': buildDiagnosticsRouter(services),
  };
}

export function buildApi(
  config: ServerConfig,
  services: Services,
  logger: Logger
): Express {
  const routers = buildRouters(services);
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(createRequestLog(logger, Object.keys(routers)));
  app.use(createSecurityHeaders());
  app.use(createRequestLimit(config.REQUESTS_PER_MINUTE));
  app.use(createJsonParser());
  for (const [mountPath, router] of Object.entries(routers)) {
    app.use(mountPath, router);
  }
  app.use(() => {
    throw createRefusal('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
