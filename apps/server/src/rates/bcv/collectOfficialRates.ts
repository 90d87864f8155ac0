import { addDays, getCaracasDate, type CalendarDate } from '@morocota/core';
import type { Queryable } from '../../database/pool';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { buildOfficialRows } from '../buildOfficialRows';
import {
  selectOfficialRatesAround,
  upsertOfficialRates,
  type OfficialRateRow,
} from '../queries/officialRates';
import { upsertSourceSuccess } from '../queries/sourceStatuses';
import { reportSourceFailure } from '../reportSourceFailure';
import { downloadWorkbooks, type DownloadFile } from './downloadWorkbooks';
import { BCV_PAGE_PATH, parsePageRates, parseWorkbookPaths, type PageRates } from './parsePage';

// A mistyped future value date would otherwise be served as the next rate until that date.
const MAX_DAYS_AHEAD = 14;

function tryParsePage(
  { logger }: Dependencies,
  html: string,
  maxValueDate: CalendarDate
): PageRates | null {
  try {
    const page = parsePageRates(html);
    if (page.valueDate <= maxValueDate) return page;
    logger.warn({ valueDate: page.valueDate, maxValueDate }, 'BCV page value date is out of range');
  } catch (error) {
    logger.warn({ err: error }, 'BCV page could not be parsed');
  }
  return null;
}

/** True when `rows` has a workbook sheet for the page's value date, with the page's values. */
function hasMatchingSheet(rows: OfficialRateRow[], page: PageRates): boolean {
  const sheetRows = rows.filter(
    (row) => row.origin === 'workbook' && row.valueDate === page.valueDate
  );
  const values = Object.fromEntries(sheetRows.map((row) => [row.code, row.vesPerUnit]));
  return values.USD_OFF === page.usdVes && values.EUR === page.eurVes;
}

/** The page is updated before the workbook, so it takes precedence for its own value date. */
async function storePageRates(client: Queryable, page: PageRates): Promise<void> {
  const storedRows = await selectOfficialRatesAround(client, page.valueDate, page.valueDate);
  if (hasMatchingSheet(storedRows, page)) return;
  await upsertOfficialRates(client, buildOfficialRows(page, storedRows));
}

async function updateOfficialRates(
  dependencies: Dependencies,
  downloadFile: DownloadFile
): Promise<void> {
  const { pool, clock } = dependencies;
  const maxValueDate = addDays(getCaracasDate(clock.getNow()), MAX_DAYS_AHEAD);
  const html = (await downloadFile(BCV_PAGE_PATH)).toString();
  const page = tryParsePage(dependencies, html, maxValueDate);

  const isSheetStored =
    page &&
    hasMatchingSheet(await selectOfficialRatesAround(pool, page.valueDate, page.valueDate), page);
  const workbooks = isSheetStored
    ? []
    : await downloadWorkbooks(dependencies, parseWorkbookPaths(html), downloadFile);
  if (!page && workbooks.length === 0)
    throw new Error('Neither the BCV page nor a workbook has rates');

  await runTransaction(pool, async (client) => {
    for (const rows of workbooks) {
      await upsertOfficialRates(
        client,
        rows.filter((row) => row.valueDate <= maxValueDate)
      );
    }
    if (page) await storePageRates(client, page);
    await upsertSourceSuccess(client, 'bcv', clock.getNow());
  });
}

/** Checks BCV once. A failure is recorded, and leaves the stored rates unchanged. */
export async function collectOfficialRates(
  dependencies: Dependencies,
  downloadFile: DownloadFile
): Promise<void> {
  try {
    await updateOfficialRates(dependencies, downloadFile);
  } catch (error) {
    await reportSourceFailure(dependencies, 'bcv', error);
  }
}
