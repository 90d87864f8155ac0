import type { Queryable } from '../database/pool';
import { createInvalidInputError } from '../http/HttpError';
import { hasArea } from './queries';

export async function requireArea(client: Queryable, areaCode: string): Promise<void> {
  if (!(await hasArea(client, areaCode)))
    throw createInvalidInputError(`No state or municipality has the code ${areaCode}`);
}
