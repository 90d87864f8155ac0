import { calendarDateSchema, Decimal, type CalendarDate } from '@morocota/core';
import { load, type CheerioAPI } from 'cheerio/slim';

export const BCV_PAGE_PATH = '/estadisticas/tipo-cambio-de-referencia-smc';

export interface PageRates {
  valueDate: CalendarDate;
  usdVes: string;
  eurVes: string;
}

/** The decimal comma is required: without it, `1.006` could be 1006 or 1.006. */
export function parseBcvNumber(text: string): string {
  const compactText = text.replace(/\s/g, '');
  if (
    !/^(\d{1,12}|\d{1,3}(\.\d{3}){1,3}),\d{1,12}$/.test(compactText) ||
    !/[1-9]/.test(compactText)
  ) {
    throw new Error(
      `BCV rate text=${JSON.stringify(text.slice(0, 40))} is not a positive number with a decimal comma`
    );
  }
  return Decimal(compactText.replaceAll('.', '').replace(',', '.')).toFixed();
}

// Other spans have the same class and the markup changes, so only the label identifies the date.
function findValueDate(html: string): CalendarDate {
  const labelIndex = html.search(/Fecha(\s|&nbsp;)+Valor/);
  const content =
    labelIndex < 0 ? undefined : load(html.slice(labelIndex))('span[content]').attr('content');
  const result = calendarDateSchema.safeParse(content?.slice(0, 10));
  if (!result.success)
    throw new Error(`BCV page has no valid date after "Fecha Valor": content=${content}`);
  return result.data;
}

function findRate(select: CheerioAPI, elementId: string): string {
  return parseBcvNumber(select(`#${elementId} strong`).first().text());
}

export function parsePageRates(html: string): PageRates {
  const select = load(html);
  const usdVes = findRate(select, 'dolar');
  const eurVes = findRate(select, 'euro');
  // A misplaced separator in either value changes this ratio by a factor of at least 10.
  const usdPerEur = Decimal(eurVes).div(usdVes);
  if (usdPerEur.lt(0.5) || usdPerEur.gt(2)) {
    throw new Error(
      `BCV page has eurVes=${eurVes} and usdVes=${usdVes}; expected a ratio from 0.5 to 2`
    );
  }
  return { valueDate: findValueDate(html), usdVes, eurVes };
}

/** Returns the URL paths of the quarterly workbooks in page order, which is newest first. */
export function parseWorkbookPaths(html: string): string[] {
  const paths = load(html)('a[href*="_smc"][href*=".xls"]')
    .toArray()
    .map((link) => new URL(link.attribs.href ?? '', 'https://www.bcv.org.ve').pathname);
  return [...new Set(paths)];
}
