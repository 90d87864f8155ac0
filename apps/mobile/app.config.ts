// Expo transpiles only this file; the hook lets it import other TypeScript files.
import 'tsx/cjs';
import { createAppConfig } from './createAppConfig';
import { parseBuildEnvironment } from './parseBuildEnvironment';

export default createAppConfig({
  name: 'Morocota',
  applicationId: 'app.morocota',
  assetsDirectory: 'assets',
  extra: parseBuildEnvironment(process.env),
});
