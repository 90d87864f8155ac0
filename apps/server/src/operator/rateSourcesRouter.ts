import { manualRateSchema } from '@morocota/core';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { createNotFoundError } from '../http/HttpError';
import { parseInput } from '../http/parseInput';
import { deleteManualRates, selectManualRates } from '../rates/queries/manualRates';
import { selectSourceStatuses } from '../rates/queries/sourceStatuses';
import { saveManualRate } from '../rates/saveManualRate';
import { SOURCE_LABELS } from '../rates/sourceNames';
import { runAuditedWrite } from './audit';

export function createRateSourcesRouter({ pool, config }: Dependencies): Router {
  const router = Router();

  router.get('/sources', async (_request, response) => {
    const statuses = await selectSourceStatuses(pool, ['bcv', ...config.p2pSources]);
    response.json({
      sources: statuses.map((status) => ({ ...status, source: SOURCE_LABELS[status.source] })),
      manualRates: await selectManualRates(pool),
    });
  });

  router.post('/manual-rates', async (request, response) => {
    const rate = parseInput(manualRateSchema, request.body);
    await runAuditedWrite(response.locals.audit, 'enter-manual-rate', rate, (client, now) =>
      saveManualRate(client, rate, now)
    );
    response.status(204).end();
  });

  router.delete('/manual-rates/:valueDate', async (request, response) => {
    const valueDate = parseInput(manualRateSchema.shape.valueDate, request.params.valueDate);
    await runAuditedWrite(
      response.locals.audit,
      'remove-manual-rate',
      { valueDate },
      async (client) => {
        if (!(await deleteManualRates(client, valueDate)))
          throw createNotFoundError('manual rate', valueDate);
      }
    );
    response.status(204).end();
  });

  return router;
}
