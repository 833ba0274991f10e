import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { execa, ExecaError } from 'execa';
import type { DatasetSource } from './dataset-source';
import { parseOsmFeature } from './osm-feature';

/** Buildings and paths, most of a full extract, are dropped before geometries are assembled. */
function createFilterArguments(filterExpressions: readonly string[], osmFile: string, outputPath: string) {
  return ['tags-filter', '--remove-tags', '--output', outputPath, path.resolve(osmFile), ...filterExpressions];
}

/** A closed way is a line if it is a road, and an area otherwise. */
const EXPORT_CONFIG = {
  attributes: { type: true, id: true },
  format_options: { print_record_separator: false },
  linear_tags: ['highway'],
  area_tags: null,
};

function createReadError(osmFile: string, error: unknown): unknown {
  if (!(error instanceof ExecaError)) return error;
  const cause =
    error.code === 'ENOENT'
      ? 'osmium is not on PATH. Install osmium-tool.'
      : String(error.stderr).trim() || error.shortMessage;
  return new Error(`Cannot read ${osmFile} as an OpenStreetMap extract: ${cause}`);
}

export async function openOsmSource(
  osmFile: string,
  filterExpressions: readonly string[],
  temporaryDirectory: string,
): Promise<DatasetSource> {
  const filteredPath = path.join(temporaryDirectory, 'filtered.osm.pbf');
  const configPath = path.join(temporaryDirectory, 'export-config.json');
  const rethrowReadError = (error: unknown): never => {
    throw createReadError(osmFile, error);
  };

  const { mtime } = await stat(osmFile);
  await execa('osmium', createFilterArguments(filterExpressions, osmFile, filteredPath)).catch(rethrowReadError);
  const { stdout: timestamp } = await execa('osmium', [
    'fileinfo',
    '--get=header.option.osmosis_replication_timestamp',
    path.resolve(osmFile),
  ]).catch(rethrowReadError);
  await writeFile(configPath, JSON.stringify(EXPORT_CONFIG));

  return {
    filePath: osmFile,
    dataDate: (timestamp || mtime.toISOString()).slice(0, 'YYYY-MM-DD'.length),
    isSample: false,
    attribution: '© OpenStreetMap contributors',
    async *readFeatures() {
      const subprocess = execa(
        'osmium',
        ['export', '--config', configPath, '--output-format=geojsonseq', filteredPath],
        { buffer: { stdout: false }, reject: false },
      );
      try {
        for await (const line of createInterface(subprocess.stdout)) yield parseOsmFeature(line);
        const result = await subprocess;
        if (result.failed) rethrowReadError(result);
      } finally {
        subprocess.kill();
      }
    },
  };
}
