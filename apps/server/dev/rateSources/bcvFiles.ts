import { utils, write } from '@e965/xlsx';
import { Decimal, formatDecimal, type CalendarDate } from '@morocota/core';

/** Bolívares per unit on one value date. */
export interface BcvSheet {
  valueDate: CalendarDate;
  USD: string;
  EUR: string;
  COP: string;
  CLP: string;
}

export function buildBcvPage({ valueDate, USD, EUR }: BcvSheet, workbookPaths: string[]): string {
  const formatValue = (value: string): string => formatDecimal(Decimal(value).toFixed(8), 'es');
  return `<html><body>
    <span class="date-display-single" content="2020-01-01T00:00:00-04:00">Nota de prensa</span>
    <div id="euro"><span>EUR</span><strong> ${formatValue(EUR)} </strong></div>
    <div id="dolar"><span>USD</span><strong>${formatValue(USD)}</strong></div>
    <div>Fecha Valor: <span class="date-display-single" content="${valueDate}T00:00:00-04:00"></span></div>
    ${workbookPaths.map((path) => `<a href="https://www.bcv.org.ve${path}">Trimestre</a>`).join('')}
  </body></html>`;
}

export function buildBcvWorkbook(sheets: BcvSheet[]): Buffer {
  const workbook = utils.book_new();
  for (const { valueDate, ...rates } of sheets) {
    const rows = [
      ['', '', `Fecha Valor:  ${valueDate.split('-').reverse().join('/')}`],
      ['', '', 'M.E./US$', '', 'Bs./M.E.'],
      ['', 'Moneda/País', 'Compra (BID)', 'Venta (ASK)', 'Compra (BID)', 'Venta (ASK)'],
      ...Object.entries(rates).map(([currency, value]) => {
        const unitsPerUsd = Number(rates.USD) / Number(value);
        return [currency, '', unitsPerUsd, unitsPerUsd, Number(value) * 0.9975, Number(value)];
      }),
    ];
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  }
  return write(workbook, { type: 'buffer', bookType: 'biff8' });
}
