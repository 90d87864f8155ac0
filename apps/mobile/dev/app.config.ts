import 'tsx/cjs';
import { createAppConfig } from '../createAppConfig';

export default createAppConfig({
  name: 'Morocota Dev',
  applicationId: 'app.morocota.dev',
  assetsDirectory: '../assets',
});
