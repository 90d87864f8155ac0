import compression from 'compression';
import express, { type Express } from 'express';
import { xContentTypeOptions } from 'helmet';
import { createAuthRouter } from './auth/router';
import type { Dependencies } from './dependencies';
import { createHealthRouter } from './health/router';
import { createErrorHandler } from './http/errorHandler';
import { HttpError } from './http/HttpError';
import { createRequestLogger } from './http/requestLogger';
import { createInboxRouter } from './inbox/router';
import { createMunicipalitiesRouter } from './municipalities/router';
import { createOperatorRouter } from './operator/router';
import { createPlateScheduleRouter } from './plate-schedule/router';
import { addRateRoutes } from './rates/router';
import { createRemoteConfigRouter } from './remote-config/router';
import { createStationsRouter } from './stations/router';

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
  app.use((_request, response, next) => {
    // The safe default. Public reads replace it.
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createStationsRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createMunicipalitiesRouter(dependencies));
  app.use(createPlateScheduleRouter(dependencies));
  app.use(createRemoteConfigRouter(dependencies));
  app.use(createInboxRouter(dependencies));
  app.use(createHealthRouter(dependencies));
  app.use('/operator', createOperatorRouter(dependencies));

  app.use((request) => {
    throw new HttpError(404, {
      code: 'not_found',
      message: `No route for ${request.method} ${request.path}`,
    });
  });
  app.use(createErrorHandler(logger));
  return app;
}
