import type { QueryResult, QueryResultRow } from 'pg';

/** For statements that always return one row, such as an aggregate or `INSERT ... RETURNING`. */
export function getOnlyRow<Row extends QueryResultRow>({ rows, command }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row || rows.length > 1)
    throw new Error(`${command} returned ${rows.length} rows; expected 1`);
  return row;
}
