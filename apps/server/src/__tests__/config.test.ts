import { expect, it } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment';
import { loadConfig } from '../config';

const ENVIRONMENT = { ...DEVELOPMENT_ENVIRONMENT, DATABASE_URL: 'postgres://localhost/morocota' };

it('names every missing variable', () => {
  expect(() => loadConfig({})).toThrow(/DATABASE_URL.*AUTH_SECRET.*SMTP_URL.*MAIL_FROM/);
});

it.each([
  ['AUTH_SECRET', 'short'],
  ['PORT', 'http'],
  ['P2P_SOURCES', 'binance,other'],
  ['TRUST_PROXY', 'true'],
])('rejects %s=%s', (name, value) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it.each([
  [undefined, ['binance', 'okx', 'bybit']],
  ['OKX, binance', ['okx', 'binance']],
  ['', []],
])('parses P2P_SOURCES=%s', (P2P_SOURCES, expected) => {
  expect(loadConfig({ ...ENVIRONMENT, P2P_SOURCES }).p2pSources).toEqual(expected);
});
