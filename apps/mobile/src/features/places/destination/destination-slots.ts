import type { ReactNode } from 'react';
import type { Destination } from './destination';

/** Lets a route add what drive mode and parking offer for an address or a place. */
export interface DestinationSlots {
  /** The screen's main action. */
  renderNavigation: (destination: Destination) => ReactNode;
  /** Full-bleed content below the summary. */
  renderParking?: (destination: Destination) => ReactNode;
}
