import {
  createTextSchema,
  FUELS,
  isInVenezuela,
  MAX_SOURCE_NAME_LENGTH,
  MAX_SOURCE_TEXT_LENGTH,
  MAX_STATION_NAME_LENGTH,
  parseDegrees,
  type BaseStatus,
  type Fuel,
} from '@morocota/core';
import { InputError } from '../../InputError';
import type { StationChange } from '../../stations/applyStationChange';
import type { ResolveMunicipality } from './municipalityResolver';
import type { TableRow } from './parseTable';
import { parseValidUntil, type DateOrder } from './parseValidUntil';
import { findFuel, findStatus, type Column } from './vocabulary';

export interface RowOptions {
  resolveMunicipality: ResolveMunicipality;
  dateOrder?: DateOrder;
  now: Date;
}

function rejectCell(problem: string): never {
  throw new InputError(problem);
}

function createTextParser(maxLength: number): (text: string) => string {
  const schema = createTextSchema(maxLength);
  return (text) =>
    schema.safeParse(text).data ??
    rejectCell(`has a control character or more than ${maxLength} characters`);
}

const parseName = createTextParser(MAX_STATION_NAME_LENGTH);
const parseSourceName = createTextParser(MAX_SOURCE_NAME_LENGTH);
const parseSourceText = createTextParser(MAX_SOURCE_TEXT_LENGTH);

function parseCoordinate(text: string): number {
  return parseDegrees(text) ?? rejectCell('is not in decimal degrees, such as 7.767 or -72,225');
}

function parseFuels(text: string): Fuel[] {
  const names = text.split(/[,;|/+\n]|\s(?:y|and)\s/i).filter((name) => name.trim());
  const fuels = names.map(
    (name) => findFuel(name) ?? rejectCell(`has an unknown fuel; expected ${FUELS.join(', ')}`)
  );
  return FUELS.filter((fuel) => fuels.includes(fuel));
}

function parseStatus(text: string): BaseStatus {
  return (
    findStatus(text) ?? rejectCell('is not a status; expected active, out_of_service or unknown')
  );
}

/** Returns the row's change, or a message for each of its errors. */
export function parseRow(
  { rowNumber, cells, hasExtraCells }: TableRow,
  { resolveMunicipality, dateOrder, now }: RowOptions
): { change?: StationChange; errors: string[] } {
  if (hasExtraCells)
    return {
      errors: [
        `Row ${rowNumber}: more cells than the header; quote each value that contains the delimiter`,
      ],
    };
  const errors: string[] = [];

  function parseCell<Value>(column: Column, parseText: (text: string) => Value): Value | undefined {
    const text = cells[column];
    try {
      return text === undefined ? undefined : parseText(text);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      errors.push(
        `Row ${rowNumber}, column ${column}: ${JSON.stringify(text?.slice(0, 60))} ${error.message}`
      );
      return undefined;
    }
  }

  function parseRequiredCell<Value>(
    column: Column,
    parseText: (text: string) => Value
  ): Value | undefined {
    if (!cells[column]) errors.push(`Row ${rowNumber}, column ${column}: a value is required`);
    return parseCell(column, parseText);
  }

  const name = parseRequiredCell('name', (text) => parseName(text.replace(/\s+/g, ' ')));
  const municipality = parseRequiredCell('municipality', (text) =>
    resolveMunicipality(text, cells.state)
  );
  const lat = parseRequiredCell('lat', parseCoordinate);
  const lng = parseRequiredCell('lng', parseCoordinate);
  const fuels = parseCell('fuels', parseFuels);
  const status = parseCell('status', parseStatus);
  const validUntil = parseCell('valid_until', (text) => parseValidUntil(text, dateOrder));
  const source = parseCell('source', parseSourceName) ?? '';
  const text = parseCell('source_text', parseSourceText) ?? '';

  if (lat === undefined || lng === undefined) return { errors };
  if (!isInVenezuela({ lat, lng }))
    errors.push(
      `Row ${rowNumber}, columns lat and lng: ${lat}, ${lng} is outside Venezuela; check their order and signs`
    );
  if (!name || !municipality || errors.length > 0) return { errors };

  const sourcePost = source || text ? { source, text, postedAt: now.toISOString() } : undefined;
  return {
    change: { name, municipality, lat, lng, fuels, status, validUntil, sourcePost },
    errors,
  };
}
