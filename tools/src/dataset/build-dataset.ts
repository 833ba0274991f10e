import { DATASET_FILE_NAMES, type DatasetManifest } from '@guide/core/dataset';
import { replaceDirectory } from '../replace-directory';
import { BASE_MAP_FILTERS } from './base-map-tags';
import { CAMERA_FILTERS } from './camera-collector';
import { openOsmSource } from './osm-source';
import { PLACE_FILTERS } from './place-tags';
import { REGION_FILTERS } from './region-collector';
import { ROAD_FILTERS } from './road-tags';
import { openSampleSource } from './sample-source';
import { writeDataset } from './write-dataset';

const OSM_FILTERS = [
  ...ROAD_FILTERS,
  ...PLACE_FILTERS,
  ...CAMERA_FILTERS,
  ...REGION_FILTERS,
  ...BASE_MAP_FILTERS,
];

interface BuildOptions {
  /** Omitted: the sample in `data/`. */
  osmFile?: string;
  outputDirectory: string;
  reportProgress?: (message: string) => void;
}

/** Builds a dataset. On failure the previous content of `outputDirectory` stays whole. */
export function buildDataset({
  osmFile,
  outputDirectory,
  reportProgress = () => {},
}: BuildOptions): Promise<DatasetManifest> {
  return replaceDirectory(
    outputDirectory,
    Object.values(DATASET_FILE_NAMES),
    async (stagingDirectory, temporaryDirectory) => {
      reportProgress(`Reading ${osmFile ?? 'the sample'}`);
      const source =
        osmFile === undefined
          ? await openSampleSource()
          : await openOsmSource(osmFile, OSM_FILTERS, temporaryDirectory);
      return writeDataset(source, stagingDirectory, reportProgress);
    },
  );
}
