export interface ApplicationInfo {
  /** `version` of app.config.ts. */
  version: string;
  /** The app's page in this phone's store, if the build has one. */
  storeUrl: string | undefined;
}
