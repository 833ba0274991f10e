import path from 'node:path';
import { getErrorMessage } from '@guide/core/text';
import { createTurnHistory } from '@guide/streets';
import { Command, Option } from 'commander';
import { readEventsFile, readStreetNetwork, readTraceEvents, readTraceFile } from './replay-files';
import { replayTrace } from './replay-trace';

const program = new Command('trace:replay')
  .description("run GPX tracks through the app's alert engine and print JSON Lines")
  .argument('<trace.gpx...>', 'GPX 1.0 or 1.1 files')
  .requiredOption('--dataset-directory <directory>', 'the output of data:build')
  .option(
    '--events-file <file>',
    'a JSON array of road events (default: X.events.json for X.gpx, else the cameras of the dataset)',
  )
  .addOption(new Option('--built-up-mode <mode>').choices(['on', 'off']).default('on'))
  .option('--learn-turns', "treat the tracks as one driver's trips, in the order given")
  .parse();
const options = program.opts<{
  datasetDirectory: string;
  eventsFile?: string;
  builtUpMode: 'on' | 'off';
  learnTurns?: boolean;
}>();

try {
  const network = await readStreetNetwork(options.datasetDirectory);
  const history = options.learnTurns ? createTurnHistory() : undefined;
  for (const traceFile of program.args) {
    const records = replayTrace({
      traceName: path.basename(traceFile),
      fixes: await readTraceFile(traceFile),
      events: options.eventsFile
        ? await readEventsFile(options.eventsFile)
        : await readTraceEvents(traceFile, options.datasetDirectory),
      network,
      history,
      isBuiltUpModeEnabled: options.builtUpMode === 'on',
    });
    for (const record of records) console.log(JSON.stringify(record));
  }
} catch (error) {
  // Exiting here would cut off the records that a pipe has not accepted yet.
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
