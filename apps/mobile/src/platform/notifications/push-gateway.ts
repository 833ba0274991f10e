export interface PushGateway {
  /** Resolves to `null` when the build has no push configuration. Rejects without a network. */
  getPushToken(): Promise<string | null>;
}
