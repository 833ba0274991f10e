import type { SourceParkingZone, SourcePlace } from '@guide/core/dataset';
import type { DatasetManifest } from '../dataset-files';
import type { EnforcementRelation } from './enforcement-relations';
import type { OsmFeature } from './osm-feature';

export interface DatasetSource extends Pick<
  DatasetManifest,
  'dataDate' | 'isSample' | 'attribution'
> {
  /** The file that error messages name. */
  filePath: string;
  /** Yields every point before the first line. */
  readFeatures(): AsyncIterable<OsmFeature>;
  enforcementRelations?: EnforcementRelation[];
  /** In addition to the places among the features. */
  places?: SourcePlace[];
  parkingZones?: SourceParkingZone[];
  demoDrivePath?: string;
}
