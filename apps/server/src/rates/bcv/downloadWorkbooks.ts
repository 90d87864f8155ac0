import type { Dependencies } from '../../dependencies';
import { selectWorkbookDateRange, type OfficialRateRow } from '../queries/officialRates';
import { parseWorkbook } from './parseWorkbook';

const INITIAL_WORKBOOK_COUNT = 2;
const MAX_WORKBOOK_COUNT = 5;

export type DownloadFile = (path: string) => Promise<Buffer>;

/**
 * Reads workbooks, newest first, until one starts within the stored value dates. A failure keeps
 * the workbooks that were already read. Returns the rows of each workbook, oldest workbook first.
 */
export async function downloadWorkbooks(
  { pool, logger }: Dependencies,
  paths: string[],
  downloadFile: DownloadFile
): Promise<OfficialRateRow[][]> {
  const storedRange = await selectWorkbookDateRange(pool);
  const workbooks: OfficialRateRow[][] = [];

  for (const path of paths.slice(0, storedRange ? MAX_WORKBOOK_COUNT : INITIAL_WORKBOOK_COUNT)) {
    try {
      const rows = parseWorkbook(await downloadFile(path));
      workbooks.unshift(rows);
      const [firstDate = ''] = rows.map((row) => row.valueDate).sort();
      if (storedRange && storedRange.firstDate < firstDate && firstDate <= storedRange.lastDate)
        break;
    } catch (error) {
      logger.warn({ err: error, path }, 'BCV workbook failed');
      break;
    }
  }
  return workbooks;
}
