import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { parseBuildEnvironment } from '../apps/mobile/parseBuildEnvironment';

const API_URL = 'https://api.morocota.example';
const { stdout } = await promisify(execFile)(
  'npx',
  ['expo', 'config', '--type', 'introspect', '--json'],
  { cwd: 'apps/mobile', env: { ...process.env, API_URL } }
);
const config = JSON.parse(stdout);
const {
  android: {
    manifest: { manifest },
  },
  ios: { infoPlist },
} = config._internal.modResults;
const usageKeys = Object.keys(infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

it('requests only the Android permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

it('excludes the app from Android backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('requests only the iOS permissions that the app uses', () => {
  expect(usageKeys).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription']);
});

it.each(['es', 'en'])('explains every iOS permission in language %s', async (language) => {
  const { ios: explanations } = JSON.parse(
    await readFile(`apps/mobile/${config.locales[language]}`, 'utf8')
  );

  expect(Object.keys(explanations).sort()).toEqual(usageKeys);
});

it('has no donation address unless one is configured', () => {
  expect(parseBuildEnvironment({ API_URL }).donationAddresses).toEqual([]);
});

it.each([
  [{}, 'API_URL'],
  [{ API_URL: 'http://api.morocota.example' }, 'API_URL'],
  [{ API_URL, DONATION_ADDRESSES: 'BTC:abc' }, 'DONATION_ADDRESSES'],
])('refuses to build with %j', (environment, variableName) => {
  expect(() => parseBuildEnvironment(environment)).toThrow(variableName);
});

it.each([
  ['apps/mobile', false],
  ['apps/mobile/dev', true],
])('links the development client into %s: %s', async (cwd, expected) => {
  const { stdout: modulesJson } = await promisify(execFile)(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
    { cwd }
  );

  expect(modulesJson.includes('expo-dev-launcher')).toBe(expected);
});
