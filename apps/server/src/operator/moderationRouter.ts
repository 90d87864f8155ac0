import { Router } from 'express';
import type { PoolClient } from 'pg';
import type { Dependencies } from '../dependencies';
import { createNotFoundError } from '../http/HttpError';
import { parseId } from '../http/parseInput';
import { runAuditedWrite } from './audit';
import {
  deleteClosureReport,
  insertSuspension,
  selectModeratedClosures,
} from './moderationQueries';

async function dismissReport(client: PoolClient, id: string): Promise<{ authorId: string }> {
  const authorId = await deleteClosureReport(client, id);
  if (!authorId) throw createNotFoundError('closure report', id);
  return { authorId };
}

export function createModerationRouter({ pool, clock }: Dependencies): Router {
  const router = Router();

  router.get('/closures', async (_request, response) => {
    response.json(await selectModeratedClosures(pool, clock.getNow()));
  });

  router.delete('/closures/:id', async (request, response) => {
    const id = parseId(request);
    await runAuditedWrite(response.locals.audit, 'dismiss-closure', { id }, (client) =>
      dismissReport(client, id)
    );
    response.status(204).end();
  });

  router.post('/closures/:id/suspension', async (request, response) => {
    const id = parseId(request);
    await runAuditedWrite(response.locals.audit, 'suspend-author', { id }, async (client) => {
      const report = await dismissReport(client, id);
      await insertSuspension(client, report.authorId);
      return report;
    });
    response.status(204).end();
  });

  return router;
}
