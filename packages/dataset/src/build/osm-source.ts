import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa, type Result } from 'execa';
import { readLines } from '../read-lines';
import type { DatasetSource } from './dataset-source';
import { parseEnforcementRelations, type EnforcementRelation } from './enforcement-relations';
import { parseOsmFeature } from './osm-feature';

type OsmiumResult = Pick<Result, 'failed' | 'code' | 'shortMessage'> & { stderr?: string };

function assertSuccess(
  osmFile: string,
  { failed, code, stderr, shortMessage }: OsmiumResult,
): void {
  if (!failed) return;
  const cause =
    code === 'ENOENT' ? 'osmium is not on PATH. Install osmium-tool.' : stderr || shortMessage;
  throw new Error(`Cannot read ${osmFile} as an OpenStreetMap extract: ${cause}`);
}

/**
 * Returns the date of the extract's replication, or else of its newest object. The file's modification
 * time is that of a download or a copy, so it is not used.
 */
async function readDataDate(osmFile: string): Promise<string | undefined> {
  for (const options of [
    ['--get=header.option.osmosis_replication_timestamp'],
    ['--extended', '--no-crc', '--get=data.timestamp.last'],
  ]) {
    const result = await execa('osmium', ['fileinfo', ...options, path.resolve(osmFile)], {
      reject: false,
    });
    assertSuccess(osmFile, result);
    const date = result.stdout.slice(0, 'YYYY-MM-DD'.length);
    // osmium reports the epoch for objects without timestamps.
    if (date > '1970-01-01') return date;
  }
  return undefined;
}

/** `osmium export` omits relations that are not areas, and nodes without tags. */
async function readEnforcementRelations(osmFile: string): Promise<EnforcementRelation[]> {
  const result = await execa(
    'osmium',
    [
      'tags-filter',
      '--output-format=opl,add_metadata=false',
      path.resolve(osmFile),
      'r/type=enforcement',
    ],
    { reject: false },
  );
  assertSuccess(osmFile, result);
  return parseEnforcementRelations(result.stdout);
}

/**
 * Only a closed way with one of `areaTags` (`key` or `key=value,value`) becomes an area, which
 * skips the buildings without an address. `osmium tags-filter` would do so too, but its
 * id bitmaps take 1.8 GB.
 */
export async function openOsmSource(
  osmFile: string,
  areaTags: readonly string[],
  temporaryDirectory: string,
): Promise<DatasetSource> {
  const configPath = path.join(temporaryDirectory, 'export-config.json');
  await writeFile(
    configPath,
    JSON.stringify({
      attributes: { type: true, id: true },
      format_options: { print_record_separator: false },
      linear_tags: ['highway'],
      area_tags: areaTags,
    }),
  );
  const exportArguments = [
    'export',
    `--config=${configPath}`,
    '--output-format=geojsonseq',
    '--index-type=sparse_file_array',
    path.resolve(osmFile),
  ];

  return {
    filePath: osmFile,
    dataDate: await readDataDate(osmFile),
    isSample: false,
    attribution: '© OpenStreetMap contributors',
    enforcementRelations: await readEnforcementRelations(osmFile),
    async *readFeatures() {
      const subprocess = execa('osmium', exportArguments, {
        buffer: { stdout: false },
        reject: false,
      });
      try {
        // A failing osmium truncates its last line, so that line is parsed after the exit status check.
        let pendingLine = '';
        for await (const line of readLines(subprocess.stdout)) {
          if (pendingLine) yield parseOsmFeature(pendingLine);
          pendingLine = line;
        }
        assertSuccess(osmFile, await subprocess);
        if (pendingLine) yield parseOsmFeature(pendingLine);
      } finally {
        subprocess.kill();
      }
    },
  };
}
