import { systemClock } from '@guide/core/time';
import { formatDatasetChanges, parseDatabaseUrl, runCommand } from '@guide/server/data';
import { Command, Option } from 'commander';
import { refreshMap } from './refresh-map';

const options = new Command('data:refresh')
  .description('build a dataset, load it into DATABASE_URL and offer its map to phones')
  .addOption(
    new Option('--extract <file-or-url>', 'an OpenStreetMap file, or the URL of an .osm.pbf')
      .env('OSM_EXTRACT')
      .makeOptionMandatory(),
  )
  .addOption(
    new Option('--dataset-directory <directory>', 'replaced only if the load succeeds')
      .env('DATASET_DIRECTORY')
      .makeOptionMandatory(),
  )
  .option('--force', 'accept an extract that is older than the loaded one, or over 10% smaller')
  .parse()
  .opts<{ extract: string; datasetDirectory: string; force?: boolean }>();

await runCommand(async () => {
  const databaseUrl = parseDatabaseUrl(process.env);
  const { dataDate, changes } = await refreshMap({ ...options, databaseUrl, clock: systemClock });
  console.log(`The map has data of ${dataDate ?? 'an unknown date'}.`);
  console.log(formatDatasetChanges(changes));
});
