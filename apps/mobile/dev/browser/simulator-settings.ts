import type { Coordinates } from '@guide/core/geo';

/** The contents of `settings.json` in the public directory. */
export interface SimulatorSettings {
  apiUrl: string;
  /** Lists the messages that the server's recording push gateway has accepted. */
  pushMessagesUrl: string;
  isSampleDataset: boolean;
  initialPosition: Coordinates;
  /** The positions that the panel offers. */
  positions: (Coordinates & { label: string })[];
  /** The other services of `npm run dev`. */
  links?: { label: string; url: string }[];
  demoEmails?: string[];
}
