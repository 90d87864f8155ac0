import {
  calendarDateSchema,
  getCaracasDate,
  listDates,
  municipalityCodeSchema,
  NATIONAL_AREA_CODE,
  resolvePlateDay,
} from '@morocota/core';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { parseQuery } from '../http/parseInput';
import { sendPublicJson } from '../http/sendPublicJson';
import { selectPlatePublications } from './queries';

const querySchema = z.object({
  date: calendarDateSchema.optional(),
  municipality: municipalityCodeSchema.nullable().default(null),
  days: z.coerce.number().int().min(1).max(31).default(1),
});

export function createPlateScheduleRouter({ pool, clock }: Dependencies): Router {
  return Router().get('/plate-schedule', async (request, response) => {
    const { date: startDate, municipality, days } = parseQuery(querySchema, request);
    const dates = listDates(startDate ?? getCaracasDate(clock.getNow()), days);
    const publications = await selectPlatePublications(
      pool,
      dates,
      municipality ?? NATIONAL_AREA_CODE
    );
    sendPublicJson(
      response,
      dates.map((date) => resolvePlateDay(date, municipality, publications))
    );
  });
}
