import { closureRequestSchema, municipalityCodeSchema, voteRequestSchema } from '@morocota/core';
import { Router } from 'express';
import { z } from 'zod';
import { requireSession } from '../auth/session';
import type { Dependencies } from '../dependencies';
import { coalesceCalls } from '../http/coalesceCalls';
import { encodeJson, sendEncodedJson } from '../http/encodedJson';
import { parseId, parseInput, parseQuery } from '../http/parseInput';
import { sendPublicJson } from '../http/sendPublicJson';
import { castVote, reportClosure } from './contributions';
import { loadStationDetail, loadStations } from './loadStations';
import { deleteOwnClosureReports } from './queries/closureReports';

const listQuerySchema = z.object({ municipality: municipalityCodeSchema.optional() });

export function createStationsRouter(dependencies: Dependencies): Router {
  const { pool, clock } = dependencies;
  const router = Router();
  // The country-wide list is the largest response, so concurrent requests share the work and memory.
  const loadCountryJson = coalesceCalls(async () =>
    encodeJson(await loadStations(pool, undefined, clock.getNow()), 'no-cache')
  );

  router.get('/stations', async (request, response) => {
    const { municipality } = parseQuery(listQuerySchema, request);
    if (municipality)
      sendPublicJson(response, await loadStations(pool, municipality, clock.getNow()));
    else sendEncodedJson(request, response, await loadCountryJson());
  });

  router.get('/stations/:id', async (request, response) => {
    sendPublicJson(response, await loadStationDetail(pool, parseId(request), clock.getNow()));
  });

  router.post('/stations/:id/votes', async (request, response) => {
    const session = await requireSession(dependencies, request);
    const vote = parseInput(voteRequestSchema, request.body);
    const queue = await castVote(dependencies, session, parseId(request), vote);
    response.status(201).json(queue);
  });

  router.post('/stations/:id/closures', async (request, response) => {
    const session = await requireSession(dependencies, request);
    const report = parseInput(closureRequestSchema, request.body);
    const closure = await reportClosure(dependencies, session, parseId(request), report);
    response.status(201).json(closure);
  });

  router.delete('/stations/:id/closures', async (request, response) => {
    const { userId } = await requireSession(dependencies, request);
    await deleteOwnClosureReports(pool, parseId(request), userId);
    response.status(204).end();
  });

  return router;
}
