import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeUserData } from '../mergeUserData';
import { parseBackup, serializeBackup } from '../parseBackup';
import backupV1 from './backupV1.json';

const { format, version, ...DATA } = backupV1;
const [PROFILE] = DATA.paymentProfiles;
const OTHER_ID = '00000000-0000-4000-8000-000000000009';

it('reads a version 1 file whole, also with a BOM', () => {
  expect(parseBackup(`\ufeff${JSON.stringify(backupV1)}`)).toEqual({ data: DATA });
});

it.each([
  [{ format: 'other' }, 'not_a_backup'],
  [{ version: 2 }, 'newer_version'],
  [{ shoppingItems: null }, 'damaged'],
  [{ paymentProfiles: [{ ...PROFILE, phone: '0414123' }] }, 'damaged'],
])('refuses a file with %j as %s', (changes, error) => {
  expect(parseBackup(JSON.stringify({ ...backupV1, ...changes }))).toEqual({ error });
});

it('refuses any truncated file', () => {
  const text = serializeBackup(DATA);
  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => {
      expect(parseBackup(text.slice(0, length)).data).toBeUndefined();
    })
  );
});

it('adds nothing when the same data is imported again', () => {
  expect(mergeUserData(DATA, DATA)).toEqual(DATA);
});

it.each([
  ['the same details under another id', { id: OTHER_ID }, 1],
  ['an older copy of an edited profile', { phone: '04241234567' }, 1],
  ['another profile', { id: OTHER_ID, phone: '04241234567' }, 2],
])('merging %s keeps the local profile', (_title, changes, expectedCount) => {
  const { paymentProfiles } = mergeUserData(DATA, {
    ...DATA,
    paymentProfiles: [{ ...PROFILE, ...changes }],
  });

  expect([paymentProfiles[0], paymentProfiles.length]).toEqual([PROFILE, expectedCount]);
});
