// Expo transpiles only this file; the hook lets it import other TypeScript files.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { createAppConfig } from './createAppConfig';
import { parseBuildEnvironment } from './parseBuildEnvironment';
import { withoutDevClient } from './withoutDevClient';

export default ({ config }: ConfigContext): ExpoConfig =>
  withoutDevClient({
    ...config,
    ...createAppConfig({
      name: 'Morocota',
      applicationId: 'app.morocota',
      assetsDirectory: 'assets',
      extra: parseBuildEnvironment(process.env),
    }),
  });
