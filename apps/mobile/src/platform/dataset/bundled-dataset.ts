import type { BundleManifest } from '@guide/core/dataset';
import type { ByteSource } from '@guide/streets';

/** The files that `data:bundle` writes. */
export interface BundledDataset {
  readManifest(): Promise<BundleManifest>;
  /** Replaces the closed database `databaseName`, and its journal, with a copy of `public.db`. */
  installPublicDatabase(databaseName: string): Promise<void>;
  openStreetFile(): Promise<ByteSource>;
  openAddressFile(): Promise<ByteSource>;
  /** One `PackageLicense` per line, as JSON. */
  readLicenseFile(): Promise<string>;
}
