import Papa from 'papaparse';
import { InputError } from '../../InputError';
import { findColumn, findStatus, type Column } from './vocabulary';

const REQUIRED_COLUMNS: Column[] = ['name', 'municipality', 'lat', 'lng'];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: Partial<Record<Column, string>>;
  hasExtraCells: boolean;
}

export interface Table {
  rows: TableRow[];
  ignoredHeaders: string[];
}

/** A title row misleads delimiter detection, so the delimiter is the one that yields a header. */
function findHeader(text: string): { delimiter: string; rowIndex: number } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map(
      (cells, rowIndex) => {
        const columns = cells.map(findColumn);
        return {
          delimiter,
          rowIndex,
          missingColumns: REQUIRED_COLUMNS.filter((column) => !columns.includes(column)),
        };
      }
    )
  );
  const [best] = candidates.toSorted(
    (left, right) => left.missingColumns.length - right.missingColumns.length
  );
  if (best?.missingColumns.length === 0) return best;
  throw new InputError(
    `The header row lacks the columns: ${(best?.missingColumns ?? REQUIRED_COLUMNS).join(', ')}`
  );
}

/** The Spanish header "estado" means both state and status. Its values decide. */
function identifyColumn(header: string, values: string[]): Column | undefined {
  const column = findColumn(header);
  return column === 'state' && [...new Set(values)].some(findStatus) ? 'status' : column;
}

export function parseTable(fileText: string): Table {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, rowIndex: headerIndex } = findHeader(text);
  const {
    data,
    errors: [syntaxError],
  } = Papa.parse<string[]>(text, { delimiter, transform: (cell) => cell.trim().normalize() });
  if (syntaxError)
    throw new InputError(`Row ${(syntaxError.row ?? 0) + 1}: ${syntaxError.message}`);

  const [headers = [], ...records] = data.slice(headerIndex);
  const columns = headers.map((header, index) =>
    identifyColumn(
      header,
      records.map((record) => record[index] ?? '')
    )
  );
  const repeatedColumn = columns.find(
    (column, index) => column && columns.indexOf(column) !== index
  );
  if (repeatedColumn)
    throw new InputError(`Row ${headerIndex + 1}: column ${repeatedColumn} appears twice`);

  const rows = records.flatMap((record, recordIndex) => {
    if (!record.some(Boolean)) return [];
    const entries = columns.flatMap((column, index) =>
      column && record[index] ? [[column, record[index]]] : []
    );
    return {
      rowNumber: headerIndex + recordIndex + 2,
      cells: Object.fromEntries(entries),
      hasExtraCells: record.slice(headers.length).some(Boolean),
    };
  });
  return { rows, ignoredHeaders: headers.filter((header, index) => header && !columns[index]) };
}
