import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { selectSourceStatuses } from '../rates/queries/sourceStatuses';

export function createHealthRouter({ pool, config }: Dependencies): Router {
  return Router().get('/health', async (_request, response) => {
    const statuses = await selectSourceStatuses(pool, ['bcv', ...config.p2pSources]);
    const sources = statuses.map(({ source, lastSuccessAt }) => ({ source, lastSuccessAt }));
    response.json({ status: 'ok', sources });
  });
}
