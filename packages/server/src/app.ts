// Builds the Express application: middleware, routers and the error handler.
import express, { type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { ServerConfig } from './config/env';
import { handleError } from './middleware/errorHandler';
import { buildHealthRouter } from './routes/health';
import type { Services } from './services';
import { HttpError } from './services/httpError';

export function buildApi(config: ServerConfig, services: Services): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.use(pinoHttp({ level: config.LOG_LEVEL, redact: ['req'] }));
  app.use(helmet());
  app.use(
    rateLimit({
      limit: config.REQUESTS_PER_MINUTE,
      handler: (_request, _response, next) =>
        next(
          new HttpError(
            429,
            'rate_limited',
            'Too many requests. Wait a minute, then try again.'
          )
        ),
    })
  );
  app.use(express.json({ limit: '16kb' }));

  app.use('/health', buildHealthRouter(services));

  app.use(() => {
    throw new HttpError(
      404,
      'not_found',
      'The server does not know that request.'
    );
  });
  app.use(handleError);
  return app;
}
