import type { Coordinates } from '@guide/core/geo';

/** The contents of `settings.json` in the public directory. */
export interface SimulatorSettings {
  apiUrl: string;
  /** Lists the messages that the server's recording push gateway has accepted. */
  pushMessagesUrl: string;
  /** Positions that the panel offers. A new device starts at the first. */
  positions: (Coordinates & { label: string })[];
}
