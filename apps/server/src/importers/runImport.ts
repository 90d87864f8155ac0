import type { Municipality } from '@morocota/core';
import type { Queryable } from '../database/pool';
import { selectMunicipalities } from '../municipalities/queries';
import { runAuditedWrite, type AuditContext } from '../operator/audit';
import {
  lockStations,
  selectStations,
  upsertStations,
  type StationRecord,
} from '../stations/queries/stations';
import type { ImportPlan } from './stationSet';

export interface ImportState {
  stations: StationRecord[];
  municipalities: Municipality[];
  now: Date;
}

/** `notes` are extra lines of the summary. */
export type PlanImport = (state: ImportState) => ImportPlan & { notes: string[] };

/** Plans an import and, unless `isDryRun`, applies it in one transaction. Returns the summary. */
export async function runImport(
  context: AuditContext,
  action: string,
  isDryRun: boolean,
  planImport: PlanImport
): Promise<string> {
  async function loadPlan(client: Queryable): Promise<ReturnType<PlanImport>> {
    return planImport({
      stations: await selectStations(client, {}),
      municipalities: await selectMunicipalities(client),
      now: context.now,
    });
  }

  if (isDryRun)
    return `Dry run, nothing was written.\n${formatSummary(await loadPlan(context.pool))}`;

  return runAuditedWrite(context, action, {}, async (client) => {
    await lockStations(client);
    const plan = await loadPlan(client);
    await upsertStations(client, plan.changedDrafts);
    return formatSummary(plan);
  });
}

function formatSummary({
  createdCount,
  updatedCount,
  unchangedCount,
  notes,
}: ReturnType<PlanImport>): string {
  return [
    `Stations: ${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged.`,
    ...notes,
  ].join('\n');
}
