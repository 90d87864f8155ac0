import { hasDatabase } from '../dev/databases';
import { runEntryPoint } from '../src/runEntryPoint';

/** Ends the run with one line when PostgreSQL is unreachable. */
export default async function checkDatabaseServer() {
  await runEntryPoint(async () => {
    await hasDatabase('postgres');
  });
}
