import type { Coordinates } from '@guide/core/geo';

/** In display order. `other` lets Android offer any installed map app. */
export const NAVIGATOR_IDS = ['waze', 'google', 'apple', 'osmand', 'organicMaps', 'other'] as const;
export type NavigatorId = (typeof NAVIGATOR_IDS)[number];

export interface NavigationDestination extends Coordinates {
  /** Set if the position is approximate. The navigator then searches for this text. */
  searchText?: string;
}

export interface NavigationRequest {
  destination: NavigationDestination;
  /** Only Organic Maps, which works offline, receives it. */
  origin: Coordinates | null;
  travelMode: 'driving' | 'walking';
}

interface NavigatorLink {
  /** The system can open it if the app is installed. with-navigator-queries.cjs lists its scheme. */
  probeUrl: string;
  createUrl: (request: NavigationRequest) => string;
  /** Opens a search for the URL-encoded text that is appended. OsmAnd uses the system's map search. */
  searchUrlPrefix: string;
}

/** The links of the others cannot carry the travel mode. */
const WALKING_NAVIGATOR_IDS: readonly NavigatorId[] = ['google', 'apple', 'organicMaps'];
const SYSTEM_SEARCH_URL_PREFIXES = { android: 'geo:0,0?q=', ios: 'https://maps.apple.com/?q=' };

function formatPosition({ lat, lon }: Coordinates): string {
  return `${lat},${lon}`;
}

const WAZE_LINK: NavigatorLink = {
  probeUrl: 'waze://',
  searchUrlPrefix: 'waze://?q=',
  createUrl: ({ destination }) => `waze://?ll=${formatPosition(destination)}&navigate=yes`,
};

const ORGANIC_MAPS_LINK: NavigatorLink = {
  probeUrl: 'om://',
  searchUrlPrefix: 'om://search?query=',
  createUrl({ destination, origin, travelMode }) {
    // A route requires all five parameters, in this order.
    if (!origin) return `om://map?v=1&ll=${formatPosition(destination)}`;
    const type = travelMode === 'walking' ? 'pedestrian' : 'vehicle';
    return `om://route?sll=${formatPosition(origin)}&saddr=&dll=${formatPosition(destination)}&daddr=&type=${type}`;
  },
};

export const NAVIGATOR_LINKS: Record<
  'android' | 'ios',
  Partial<Record<NavigatorId, NavigatorLink>>
> = {
  android: {
    waze: WAZE_LINK,
    google: {
      probeUrl: 'google.navigation:q=0,0',
      searchUrlPrefix: 'https://www.google.com/maps/search/?api=1&query=',
      // Other navigators also handle `google.navigation:`, which would override the user's choice.
      createUrl: ({ destination, travelMode }) =>
        `https://www.google.com/maps/dir/?api=1&destination=${formatPosition(destination)}&travelmode=${travelMode}&dir_action=navigate`,
    },
    osmand: {
      probeUrl: 'osmand.navigation:q=0,0',
      searchUrlPrefix: SYSTEM_SEARCH_URL_PREFIXES.android,
      createUrl: ({ destination }) => `osmand.navigation:q=${formatPosition(destination)}`,
    },
    organicMaps: ORGANIC_MAPS_LINK,
    other: {
      probeUrl: 'geo:0,0',
      searchUrlPrefix: SYSTEM_SEARCH_URL_PREFIXES.android,
      createUrl: ({ destination }) =>
        `geo:${formatPosition(destination)}?q=${formatPosition(destination)}`,
    },
  },
  ios: {
    waze: WAZE_LINK,
    google: {
      probeUrl: 'comgooglemaps://',
      searchUrlPrefix: 'comgooglemaps://?q=',
      createUrl: ({ destination, travelMode }) =>
        `comgooglemaps://?daddr=${formatPosition(destination)}&directionsmode=${travelMode}`,
    },
    apple: {
      probeUrl: 'maps://',
      searchUrlPrefix: SYSTEM_SEARCH_URL_PREFIXES.ios,
      createUrl: ({ destination, travelMode }) =>
        `https://maps.apple.com/?daddr=${formatPosition(destination)}&dirflg=${travelMode === 'walking' ? 'w' : 'd'}`,
    },
    osmand: {
      probeUrl: 'osmandmaps://',
      searchUrlPrefix: SYSTEM_SEARCH_URL_PREFIXES.ios,
      createUrl: ({ destination: { lat, lon } }) => `osmandmaps://navigate?lat=${lat}&lon=${lon}`,
    },
    organicMaps: ORGANIC_MAPS_LINK,
  },
};

export function createNavigationUrl(link: NavigatorLink, request: NavigationRequest): string {
  const { searchText } = request.destination;
  return searchText
    ? link.searchUrlPrefix + encodeURIComponent(searchText)
    : link.createUrl(request);
}

/** Prefers an app that routes on foot, and among those the one that the user drives with. */
export function selectWalkingNavigator(
  installedIds: readonly NavigatorId[],
  preferredId: NavigatorId | null,
): NavigatorId | undefined {
  const walkingIds = installedIds.filter((id) => WALKING_NAVIGATOR_IDS.includes(id));
  const candidateIds = walkingIds.length > 0 ? walkingIds : installedIds;
  return candidateIds.find((id) => id === preferredId) ?? candidateIds[0];
}
