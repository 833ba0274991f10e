export interface ApplicationInfo {
  /** `version` of app.config.ts. */
  version: string;
  /** The app's page in this phone's store, if the build has one. */
  storeUrl: string | undefined;
  /** The address that receives feedback, if the build has one. */
  supportEmail: string | undefined;
}
