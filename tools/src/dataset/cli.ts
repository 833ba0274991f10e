import { datasetMetadataSchema } from '@guide/core/dataset';
import { getErrorMessage } from '@guide/core/text';
import { buildDataset } from '@guide/dataset/build';
import { Command, InvalidArgumentError } from 'commander';

function parseDataDate(text: string): string {
  if (datasetMetadataSchema.shape.dataDate.safeParse(text).success) return text;
  throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
}

const program = new Command('data:build')
  .description('build a dataset from an OpenStreetMap extract')
  .option('--osm-file <file>', 'an .osm.pbf file (default: the sample in data/)')
  .option(
    '--data-date <YYYY-MM-DD>',
    "the day that the extract describes (default: the extract's own)",
    parseDataDate,
  )
  .requiredOption('--output-directory <directory>', 'replaced only if the build succeeds')
  .parse();
const options = program.opts<{ osmFile?: string; dataDate?: string; outputDirectory: string }>();

try {
  const { counts, dataDate } = await buildDataset({ ...options, reportProgress: console.error });
  console.log(
    `Wrote ${options.outputDirectory}: ${counts.roads} roads, ${counts.places} places, ${counts.speedCameras} speed cameras, ${counts.settlements} settlements.`,
  );
  if (!dataDate)
    console.error('The extract states no date, so the app shows none. Pass --data-date.');
} catch (error) {
  program.error(getErrorMessage(error));
}
