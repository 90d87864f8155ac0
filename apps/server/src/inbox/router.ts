import { LANGUAGES } from '@morocota/core';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { parseQuery } from '../http/parseInput';
import { sendPublicJson } from '../http/sendPublicJson';
import { selectInboxItems } from './queries';

const querySchema = z.object({ language: z.enum(LANGUAGES).default('es') });

export function createInboxRouter({ pool, clock }: Dependencies): Router {
  return Router().get('/inbox', async (request, response) => {
    const { language } = parseQuery(querySchema, request);
    sendPublicJson(response, await selectInboxItems(pool, language, clock.getNow()));
  });
}
