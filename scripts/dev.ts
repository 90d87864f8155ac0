import concurrently from 'concurrently';
import { hasDatabase } from '../apps/server/dev/databases';
import { runEntryPoint } from '../apps/server/src/runEntryPoint';

const PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

await runEntryPoint(async () => {
  // Fails with one line, before Metro starts, when PostgreSQL is unreachable.
  await hasDatabase('postgres');
});

console.log(`API              http://localhost:${PORT}
Metro (phone)    http://localhost:${METRO_PORT}
Browser preview  http://localhost:${PREVIEW_PORT}
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `node --import tsx apps/server/dev/main.ts ${process.argv.slice(2).join(' ')}`,
      env: { PORT },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      cwd: 'apps/mobile/dev',
      env: { EXPO_PUBLIC_API_PORT: PORT },
    },
    {
      name: 'preview',
      command: `expo start --port ${PREVIEW_PORT}`,
      cwd: 'apps/mobile/dev/preview',
      // Without this variable, expo-router draws a bottom sheet as a full page in a browser.
      env: { EXPO_PUBLIC_API_PORT: PORT, EXPO_UNSTABLE_WEB_MODAL: '1' },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: 'auto' }
);

// concurrently has already printed which command failed.
await result.catch(() => process.exit(1));
