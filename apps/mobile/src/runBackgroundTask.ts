import { createApiClient } from '~/shared/api';
import type { Services } from '~/shared/services';
import { hydrateStores } from '~/view/shell';
import { checkAlertsInBackground } from '~/widget/alerts';

export async function runBackgroundTask({ config, push }: Services): Promise<void> {
  await hydrateStores();
  await checkAlertsInBackground(createApiClient(config.apiUrl), push);
}
