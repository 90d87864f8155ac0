import { Option, type Command } from 'commander';
import { DATE_ORDERS, type DateOrder } from '../importers/csv/parseValidUntil';
import { planCsvImport } from '../importers/csv/planCsvImport';
import { parseBoundaries } from '../importers/osm/parseBoundaries';
import { parseOverpassExport } from '../importers/osm/parseOverpassExport';
import { planOsmImport } from '../importers/osm/planOsmImport';
import { readTextFile } from '../importers/readTextFile';
import { runImport } from '../importers/runImport';
import type { ExecuteCommand } from './command';

const MAX_CSV_MEGABYTES = 10;
const MAX_OVERPASS_MEGABYTES = 20;
const MAX_BOUNDARIES_MEGABYTES = 100;
const DRY_RUN_HELP = 'print the summary and write nothing';

export function addImportCommands(program: Command, executeCommand: ExecuteCommand): void {
  program
    .command('import-stations')
    .description('add or update stations from a spreadsheet')
    .argument(
      '<file.csv>',
      `UTF-8, at most ${MAX_CSV_MEGABYTES} MB, with the columns name, municipality, lat and lng, and optionally state, fuels, status, valid_until, source and source_text`
    )
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 01/02/2027').choices(
        DATE_ORDERS
      )
    )
    .option('--dry-run', DRY_RUN_HELP, false)
    .action(async (path: string, options: { dateOrder?: DateOrder; dryRun: boolean }) => {
      const text = await readTextFile(path, MAX_CSV_MEGABYTES);
      await executeCommand((context) =>
        runImport(context, 'import-stations', options.dryRun, (state) =>
          planCsvImport(state, text, options.dateOrder)
        )
      );
    });

  program
    .command('import-osm-stations')
    .description('add or update stations from OpenStreetMap')
    .argument(
      '<overpass.json>',
      `an Overpass export of amenity=fuel, at most ${MAX_OVERPASS_MEGABYTES} MB`
    )
    .requiredOption(
      '--boundaries <file.geojson>',
      `municipality polygons with ADM2_PCODE, at most ${MAX_BOUNDARIES_MEGABYTES} MB`
    )
    .option('--dry-run', DRY_RUN_HELP, false)
    .action(async (path: string, options: { boundaries: string; dryRun: boolean }) => {
      const osmStations = parseOverpassExport(await readTextFile(path, MAX_OVERPASS_MEGABYTES));
      const findMunicipalityCode = parseBoundaries(
        await readTextFile(options.boundaries, MAX_BOUNDARIES_MEGABYTES)
      );
      await executeCommand((context) =>
        runImport(context, 'import-osm-stations', options.dryRun, (state) =>
          planOsmImport(state, osmStations, findMunicipalityCode)
        )
      );
    });
}
