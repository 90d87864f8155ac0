import { loadConfig } from './config';
import { createApp } from './createApp';
import { openDependencies } from './dependencies';
import { runEntryPoint } from './runEntryPoint';
import { runServer } from './runServer';

await runEntryPoint(async () => {
  const dependencies = await openDependencies(loadConfig(process.env));
  await runServer(createApp(dependencies), dependencies);
});
