import { remoteConfigSchema } from '@morocota/core';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { sendPublicJson } from '../http/sendPublicJson';
import { selectConfigOverrides } from './queries';

export function createRemoteConfigRouter({ pool }: Dependencies): Router {
  return Router().get('/config', async (_request, response) => {
    sendPublicJson(response, remoteConfigSchema.parse(await selectConfigOverrides(pool)));
  });
}
