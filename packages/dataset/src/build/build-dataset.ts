import { DATASET_FILE_NAMES, type DatasetManifest } from '../dataset-files';
import { replaceDirectory } from '../replace-directory';
import { ADDRESS_AREA_TAGS } from './address-collector';
import { BASE_MAP_AREA_TAGS } from './base-map-tags';
import { openOsmSource } from './osm-source';
import { PLACE_AREA_TAGS } from './place-tags';
import { REGION_AREA_TAGS } from './region-collector';
import { openSampleSource } from './sample-source';
import { writeDataset } from './write-dataset';

const AREA_TAGS = [
  ...PLACE_AREA_TAGS,
  ...REGION_AREA_TAGS,
  ...BASE_MAP_AREA_TAGS,
  ...ADDRESS_AREA_TAGS,
];

interface BuildOptions {
  /** Omitted: the sample in `data/`. */
  osmFile?: string;
  /** The day that the extract describes, as YYYY-MM-DD. Omitted: what the extract states. */
  dataDate?: string;
  outputDirectory: string;
  reportProgress?: (message: string) => void;
}

/** Builds a dataset. On failure the previous content of `outputDirectory` is unchanged. */
export function buildDataset({
  osmFile,
  dataDate,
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
          : await openOsmSource(osmFile, AREA_TAGS, temporaryDirectory);
      return writeDataset(
        { ...source, dataDate: dataDate ?? source.dataDate },
        stagingDirectory,
        reportProgress,
      );
    },
  );
}
