import { bulletinRequestSchema, localAreaCodeSchema } from '@morocota/core';
import { Router } from 'express';
import { z } from 'zod';
import { publishBulletin } from '../bulletins/publishBulletin';
import { deleteBulletin, selectBulletins } from '../bulletins/queries';
import type { Dependencies } from '../dependencies';
import { createNotFoundError } from '../http/HttpError';
import { parseId, parseInput, parseQuery } from '../http/parseInput';
import { runAuditedWrite } from './audit';

const latestQuerySchema = z.object({ areaCode: localAreaCodeSchema });

export function createBulletinsRouter({ pool, clock }: Dependencies): Router {
  const router = Router();

  router.get('/bulletins', async (_request, response) => {
    response.json(await selectBulletins(pool, { validAfter: clock.getNow() }));
  });

  router.get('/bulletins/latest', async (request, response) => {
    const { areaCode } = parseQuery(latestQuerySchema, request);
    response.json(await selectBulletins(pool, { areaCode, limit: 1 }));
  });

  router.post('/bulletins', async (request, response) => {
    const bulletin = parseInput(bulletinRequestSchema, request.body);
    const id = await runAuditedWrite(
      response.locals.audit,
      'publish-bulletin',
      bulletin,
      (client, now) => publishBulletin(client, bulletin, now)
    );
    response.status(201).json({ id });
  });

  router.delete('/bulletins/:id', async (request, response) => {
    const id = parseId(request);
    await runAuditedWrite(response.locals.audit, 'withdraw-bulletin', { id }, async (client) => {
      if (!(await deleteBulletin(client, id))) throw createNotFoundError('bulletin', id);
    });
    response.status(204).end();
  });

  return router;
}
