import { stationEditSchema } from '@morocota/core';
import { Router } from 'express';
import { parseId, parseInput } from '../http/parseInput';
import { saveStationEdit } from '../stations/saveStationEdit';
import { runAuditedWrite } from './audit';

export function createStationEditRouter(): Router {
  const router = Router();

  router.post('/stations', async (request, response) => {
    const edit = parseInput(stationEditSchema, request.body);
    const id = await runAuditedWrite(response.locals.audit, 'add-station', edit, (client, now) =>
      saveStationEdit(client, null, edit, now)
    );
    response.status(201).json({ id });
  });

  router.put('/stations/:id', async (request, response) => {
    const id = parseId(request);
    const edit = parseInput(stationEditSchema, request.body);
    await runAuditedWrite(response.locals.audit, 'edit-station', edit, (client, now) =>
      saveStationEdit(client, id, edit, now)
    );
    response.json({ id });
  });

  return router;
}
