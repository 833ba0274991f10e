import { getErrorMessage } from '@guide/core/text';
import { buildDataset } from '@guide/dataset/build';
import { Command } from 'commander';

const program = new Command('data:build')
  .description('build a dataset from an OpenStreetMap extract')
  .option('--osm-file <file>', 'an .osm.pbf file (default: the sample in data/)')
  .requiredOption('--output-directory <directory>', 'replaced only if the build succeeds')
  .parse();
const options = program.opts<{ osmFile?: string; outputDirectory: string }>();

try {
  const { counts } = await buildDataset({ ...options, reportProgress: console.error });
  console.log(
    `Wrote ${options.outputDirectory}: ${counts.roads} roads, ${counts.places} places, ${counts.speedCameras} speed cameras, ${counts.settlements} settlements.`,
  );
} catch (error) {
  program.error(getErrorMessage(error));
}
