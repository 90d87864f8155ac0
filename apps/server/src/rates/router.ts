import { MAX_HISTORY_DAYS } from '@morocota/core';
import type { Express } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { sendEncodedJson } from '../http/encodedJson';
import { parseQuery } from '../http/parseInput';
import { createResponseCache } from '../http/responseCache';
import { loadCurrentRates } from './loadCurrentRates';
import { loadRateHistory } from './loadRateHistory';

const CACHE_CONTROL = 'public, max-age=15';

const historyQuerySchema = z.object({
  days: z.coerce.number().int().min(1).max(MAX_HISTORY_DAYS).default(7),
});

/** Adds the routes directly to `app`, because a nested router lowers their throughput. */
export function addRateRoutes(app: Express, dependencies: Dependencies): void {
  const getCachedJson = createResponseCache(dependencies.config.responseCacheTtlMs, CACHE_CONTROL);

  app.get('/rates', async (request, response) => {
    const json = await getCachedJson('rates', () => loadCurrentRates(dependencies));
    sendEncodedJson(request, response, json);
  });

  app.get('/rates/history', async (request, response) => {
    const { days } = parseQuery(historyQuerySchema, request);
    const json = await getCachedJson(`history:${days}`, () => loadRateHistory(dependencies, days));
    sendEncodedJson(request, response, json);
  });
}
