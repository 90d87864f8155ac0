import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildDecimalArbitrary } from '../../../../../../packages/core/test/arbitraries';
import { buildBcvPage, buildBcvWorkbook } from '../../../../dev/rateSources/bcvFiles';
import { parseBcvNumber, parsePageRates, parseWorkbookPaths } from '../parsePage';
import { parseWorkbook } from '../parseWorkbook';

const sheetArbitrary = buildDecimalArbitrary(1_000_000, 8).map((rate) => ({
  valueDate: '2026-02-03',
  USD: rate,
  EUR: rate,
  COP: rate,
  CLP: rate,
}));

it.each([
  [' 1.006,03263992', '1006.03263992'],
  ['1006,03263992\n', '1006.03263992'],
  ['820,10180000', '820.1018'],
])('parses the BCV number %j as %s', (text, expected) => {
  expect(parseBcvNumber(text)).toBe(expected);
});

it.each(['1.006', '', '0,00', '1,006.03', 'N/D'])('rejects the BCV number %j', (text) => {
  expect(() => parseBcvNumber(text)).toThrow('not a positive number');
});

it('reads any rate, and the labelled value date, from a page', () => {
  fc.assert(
    fc.property(sheetArbitrary, (sheet) => {
      expect(parsePageRates(buildBcvPage(sheet, []))).toEqual({
        valueDate: '2026-02-03',
        usdVes: sheet.USD,
        eurVes: sheet.EUR,
      });
    })
  );
});

it('finds a re-uploaded workbook whose name has a suffix', () => {
  const html =
    '<a href="/otro.xls"></a><a href="https://www.bcv.org.ve/files/2_1_2c26_smc_0.xls"></a>';

  expect(parseWorkbookPaths(html)).toEqual(['/files/2_1_2c26_smc_0.xls']);
});

it('reads any rate, and the day-first value date, from a workbook', () => {
  fc.assert(
    fc.property(sheetArbitrary, (sheet) => {
      expect(parseWorkbook(buildBcvWorkbook([sheet]))[0]).toMatchObject({
        valueDate: '2026-02-03',
        vesPerUnit: sheet.USD,
      });
    })
  );
});

it('finds the rate when rows and columns have moved', () => {
  const rows = [
    [],
    ['', '', 'Venta (ASK)', '', '', 'Venta (ASK)'],
    ['', ' CLP ', 925.11, '', '', 0.88712401],
    ['Fecha Valor:9/9/2026'],
  ];
  const file = write(utils.book_new(utils.aoa_to_sheet(rows)), {
    type: 'buffer',
    bookType: 'biff8',
  });

  expect(parseWorkbook(file)).toEqual([
    { code: 'CLP', valueDate: '2026-09-09', vesPerUnit: '0.88712401', origin: 'workbook' },
  ]);
});

it('rejects a file without rates', () => {
  expect(() => parseWorkbook(Buffer.from('Acceso denegado'))).toThrow('has no rate');
});
