import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { sendEncodedJson } from '../http/encodedJson';
import { createResponseCache } from '../http/responseCache';
import { selectMunicipalities } from './queries';

export function createMunicipalitiesRouter({ pool, config }: Dependencies): Router {
  const getCachedJson = createResponseCache(config.responseCacheTtlMs, 'no-cache');
  return Router().get('/municipalities', async (request, response) => {
    sendEncodedJson(
      request,
      response,
      await getCachedJson('all', () => selectMunicipalities(pool))
    );
  });
}
