import { OperatorError } from '@guide/core/errors';
import { parseDatabaseUrl, runCommand } from '@guide/server/data';
import { Command, Option } from 'commander';
import { writeBundle } from './write-bundle';

const { datasetDirectory, ...options } = new Command('data:bundle')
  .description("write the app's bundled data from a dataset and the feeds in DATABASE_URL")
  .addOption(
    new Option('--dataset-directory <directory>', 'the loaded dataset').env('DATASET_DIRECTORY'),
  )
  .option('--output-directory <directory>', 'default: apps/mobile/assets/dataset')
  .option('--allow-sample', 'bundle sample data, for a build that no store receives')
  .parse()
  .opts<{ datasetDirectory?: string; outputDirectory?: string; allowSample?: boolean }>();

await runCommand(async () => {
  if (!datasetDirectory)
    throw new OperatorError('Set DATASET_DIRECTORY to the directory that data:load has loaded.');
  const databaseUrl = parseDatabaseUrl(process.env);
  const manifest = await writeBundle({ ...options, datasetDirectory, databaseUrl });
  console.log(
    `Wrote bundle ${manifest.bundleId} with street data of ${manifest.dataDate ?? 'an unknown date'}.`,
  );
});
