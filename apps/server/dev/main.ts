import cors from 'cors';
import express from 'express';
import { parseArgs } from 'node:util';
import { loadConfig } from '../src/config';
import { createApp } from '../src/createApp';
import { openDependencies } from '../src/dependencies';
import { startListener } from '../src/http/startListener';
import { runEntryPoint } from '../src/runEntryPoint';
import { runServer } from '../src/runServer';
import { createFakeApi } from './createFakeApi';
import { ensureDatabase } from './databases';
import { DEVELOPMENT_ENVIRONMENT, getSourceEnvironment } from './environment';
import { createRateSourcesApp } from './rateSources/createRateSourcesApp';
import { sampleMarket } from './rateSources/sampleMarket';
import { seedDatabase } from './seed';
import { startSmtpSink } from './startSmtpSink';

await runEntryPoint(async () => {
  const { live: isLive = false } = parseArgs({ options: { live: { type: 'boolean' } } }).values;
  const databaseName =
    process.env.DEV_DATABASE_NAME ?? (isLive ? 'morocota_dev_live' : 'morocota_dev');
  const databaseUrl = await ensureDatabase(databaseName);
  const fakeSources = isLive
    ? null
    : await startListener(createRateSourcesApp(sampleMarket), '127.0.0.1', 0);

  const smtpSink = await startSmtpSink(({ to, subject }) =>
    console.log(`Mail to ${to}: ${subject}`)
  );

  const dependencies = await openDependencies(
    loadConfig({
      // A phone connects over the local network.
      HOST: '0.0.0.0',
      LOG_LEVEL: 'warn',
      ...process.env,
      ...DEVELOPMENT_ENVIRONMENT,
      ...(fakeSources && getSourceEnvironment(`http://127.0.0.1:${fakeSources.port}`)),
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpSink.url,
    })
  );
  await seedDatabase(dependencies, isLive);

  // The browser preview has another origin, and reads the Date header.
  const app = express().use(
    cors({ exposedHeaders: ['Date'] }),
    createFakeApi(),
    createApp(dependencies)
  );
  await runServer(app, dependencies);
  await Promise.all([smtpSink.close(), fakeSources?.close()]);
});
