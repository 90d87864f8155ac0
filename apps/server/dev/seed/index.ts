import { grantOperatorRole } from '../../src/auth/queries/users';
import { startSession } from '../../src/auth/session';
import type { Dependencies } from '../../src/dependencies';
import { seedInbox } from './seedInbox';
import { seedP2pHistory } from './seedP2pHistory';
import { seedPlateSchedule } from './seedPlateSchedule';
import { seedStations } from './seedStations';
import { TEST_LOGINS } from './testLogins';

/** With live rate sources, the rate history stays real. */
export async function seedDatabase(dependencies: Dependencies, isLive: boolean): Promise<void> {
  const { pool, clock } = dependencies;
  for (const { email, token } of Object.values(TEST_LOGINS))
    await startSession(pool, email, token, clock.getNow());
  await grantOperatorRole(pool, TEST_LOGINS.operator.email);
  await seedInbox(dependencies);
  await seedStations(dependencies);
  await seedPlateSchedule(dependencies);
  if (!isLive) await seedP2pHistory(dependencies);
}
