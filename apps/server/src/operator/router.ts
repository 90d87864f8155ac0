import { Router } from 'express';
import { requireSession } from '../auth/session';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import type { AuditContext } from './audit';
import { createBulletinsRouter } from './bulletinsRouter';
import { createModerationRouter } from './moderationRouter';
import { createRateSourcesRouter } from './rateSourcesRouter';
import { createStationEditRouter } from './stationEditRouter';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set on every route under /operator. */
    audit: AuditContext;
  }
}

export function createOperatorRouter(dependencies: Dependencies): Router {
  const { pool, clock } = dependencies;
  const router = Router();

  router.use(async (request, response, next) => {
    const { email, isOperator } = await requireSession(dependencies, request);
    if (!isOperator)
      throw new HttpError(403, { code: 'forbidden', message: 'The operator role is required' });
    response.locals.audit = { pool, actor: email, now: clock.getNow() };
    next();
  });

  router.use(createBulletinsRouter(dependencies));
  router.use(createStationEditRouter());
  router.use(createModerationRouter(dependencies));
  router.use(createRateSourcesRouter(dependencies));
  return router;
}
