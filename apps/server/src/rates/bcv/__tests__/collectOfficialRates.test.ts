import { buildRateTable, resolveRates } from '@morocota/core';
import { beforeEach, expect, it } from 'vitest';
import { createRateSourcesApp } from '../../../../dev/rateSources/createRateSourcesApp';
import { serveOnLoopback } from '../../../../test/serveOnLoopback';
import { setUpTestContext } from '../../../../test/setUpTestContext';
import { SOURCE_FAULTS } from '../../../../test/sourceFaults';
import { loadCurrentRates } from '../../loadCurrentRates';
import { selectWorkbookDateRange } from '../../queries/officialRates';
import { selectSourceStatuses } from '../../queries/sourceStatuses';
import { createBcvClient } from '../client';
import { collectOfficialRates } from '../collectOfficialRates';

const context = await setUpTestContext();

const TODAY = { valueDate: '2026-05-06', USD: '494.1116', EUR: '560.5', COP: '0.125', CLP: '0.55' };
const YESTERDAY = { valueDate: '2026-05-05', USD: '400', EUR: '440', COP: '0.1', CLP: '0.4' };
const LAST_QUARTER = { ...YESTERDAY, valueDate: '2026-03-02' };
const LAST_YEAR = { ...YESTERDAY, valueDate: '2025-12-01' };

function createBcv(pageSheet, workbooks) {
  return createRateSourcesApp({ getPageSheet: () => pageSheet, listWorkbooks: () => workbooks });
}

/** Collects once from `handleRequest`, and returns the number of downloads. */
async function collectFrom(handleRequest) {
  const origin = await serveOnLoopback(handleRequest);
  const client = createBcvClient({
    origin,
    timeoutMs: 1000,
    rootCertificates: [],
    issuerHosts: [],
  });
  let downloadCount = 0;
  await collectOfficialRates(context, (path) => {
    downloadCount += 1;
    return client.download(path, new AbortController().signal);
  });
  return downloadCount;
}

async function loadRateTable() {
  return buildRateTable(resolveRates(await loadCurrentRates(context), context.clock.getNow()));
}

beforeEach(() => context.clock.setNow('2026-05-06T12:00:00-04:00'));

it('stores the four official rates in bolívares per unit', async () => {
  await collectFrom(createBcv(TODAY, [[TODAY]]));

  expect(await loadRateTable()).toEqual({
    USD_OFF: '494.1116',
    EUR: '560.5',
    COP: '0.125',
    CLP: '0.55',
  });
});

it('backfills an empty database from the two newest workbooks', async () => {
  await collectFrom(createBcv(TODAY, [[TODAY], [LAST_QUARTER], [LAST_YEAR]]));

  expect(await selectWorkbookDateRange(context.pool)).toEqual({
    firstDate: '2026-03-02',
    lastDate: '2026-05-06',
  });
});

it('downloads only the page when its value date is stored', async () => {
  await collectFrom(createBcv(TODAY, [[TODAY]]));

  expect(await collectFrom(createBcv(TODAY, [[TODAY]]))).toBe(1);
});

it('downloads only the page and the newest workbook for a new value date', async () => {
  await collectFrom(createBcv(YESTERDAY, [[YESTERDAY], [LAST_QUARTER]]));

  expect(await collectFrom(createBcv(TODAY, [[TODAY, YESTERDAY], [LAST_QUARTER]]))).toBe(2);
});

it('keeps the newest workbook when an older one fails', async () => {
  await collectFrom(createBcv(TODAY, [[TODAY], []]));

  expect((await loadRateTable()).COP).toBe('0.125');
});

it('carries the pesos per dollar forward while the workbook lacks the value date', async () => {
  await collectFrom(createBcv({ ...TODAY, USD: '500' }, [[YESTERDAY]]));

  expect(await loadRateTable()).toMatchObject({ USD_OFF: '500', COP: '0.125', CLP: '0.5' });
});

it('replaces a derived peso rate when the workbook is updated', async () => {
  await collectFrom(createBcv(TODAY, [[YESTERDAY]]));
  await collectFrom(createBcv(TODAY, [[TODAY, YESTERDAY]]));

  expect((await loadRateTable()).CLP).toBe('0.55');
});

it('applies a correction from the page while the workbook has the old value', async () => {
  await collectFrom(createBcv(TODAY, [[TODAY]]));
  await collectFrom(createBcv({ ...TODAY, USD: '493.3765' }, [[TODAY]]));

  expect((await loadRateTable()).USD_OFF).toBe('493.3765');
});

it.each([
  ['a misplaced separator', { ...TODAY, USD: '4.941116' }],
  ['a value date a year ahead', { ...TODAY, valueDate: '2027-05-06' }],
])('uses only the workbook when the page has %s', async (_title, pageSheet) => {
  await collectFrom(createBcv(pageSheet, [[TODAY]]));

  expect((await loadCurrentRates(context))[0]).toMatchObject({
    vesPerUnit: '494.1116',
    next: undefined,
  });
});

it.each(SOURCE_FAULTS)('keeps the rates and their fetchedAt when BCV $name', async (fault) => {
  await collectFrom(createBcv(TODAY, [[TODAY]]));
  context.clock.advanceTime(300_000);

  await collectFrom(fault.handleRequest);

  expect((await loadCurrentRates(context))[0]).toMatchObject({
    vesPerUnit: '494.1116',
    fetchedAt: '2026-05-06T16:00:00Z',
  });
  expect((await selectSourceStatuses(context.pool, ['bcv']))[0].lastError).toMatch(
    fault.expectedError
  );
});

it('keeps a correction after the page has a later value date, although the workbook still has the old value', async () => {
  await collectFrom(createBcv({ ...TODAY, USD: '493.3765' }, [[TODAY]]));

  await collectFrom(createBcv({ ...TODAY, valueDate: '2026-05-07' }, [[TODAY]]));

  expect((await loadRateTable()).USD_OFF).toBe('493.3765');
});
