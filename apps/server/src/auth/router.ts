import { codeRequestSchema, codeVerificationSchema } from '@morocota/core';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import { selectActiveClosuresByUser } from '../stations/queries/closureReports';
import { deleteSession } from './queries/sessions';
import { deleteUser } from './queries/users';
import { sendSignInCode } from './sendSignInCode';
import { requireSession } from './session';
import { verifySignInCode } from './verifySignInCode';

export function createAuthRouter(dependencies: Dependencies): Router {
  const { pool, clock } = dependencies;
  const router = Router();

  router.post('/auth/request', async (request, response) => {
    await sendSignInCode(
      dependencies,
      parseInput(codeRequestSchema, request.body),
      request.ip ?? ''
    );
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    response.json({
      token: await verifySignInCode(dependencies, parseInput(codeVerificationSchema, request.body)),
    });
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { tokenHash } = await requireSession(dependencies, request);
    await deleteSession(pool, tokenHash);
    response.status(204).end();
  });

  router.get('/account', async (request, response) => {
    const { userId, email, isOperator } = await requireSession(dependencies, request);
    response.json({
      email,
      isOperator,
      closureReports: await selectActiveClosuresByUser(pool, userId, clock.getNow()),
    });
  });

  router.delete('/account', async (request, response) => {
    const { userId } = await requireSession(dependencies, request);
    await deleteUser(pool, userId);
    response.status(204).end();
  });

  return router;
}
