import compression from 'compression';
import express, { type Express } from 'express';
import { xContentTypeOptions } from 'helmet';
import type { Dependencies } from './dependencies';
import { createHealthRouter } from './health/router';
import { createErrorHandler } from './http/errorHandler';
import { HttpError } from './http/HttpError';
import { createRequestLogger } from './http/requestLogger';
import { addRateRoutes } from './rates/router';

const MAX_BODY_SIZE = '100kb';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustProxy);

  // Every open app polls the rates, so they precede all middleware.
  addRateRoutes(app, dependencies);

  // Helmet's other headers protect HTML pages, and are larger than most of our responses.
  app.use(xContentTypeOptions());

  app.use(createRequestLogger(logger));
  app.use(compression({ threshold: 256 }));
  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(createHealthRouter(dependencies));

  app.use((request) => {
    throw new HttpError(404, {
      code: 'not_found',
      message: `No route for ${request.method} ${request.path}`,
    });
  });
  app.use(createErrorHandler(logger));
  return app;
}
