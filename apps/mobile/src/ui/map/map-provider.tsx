import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useRuntime } from '../../hooks/use-runtime';
import type { MapComponent } from '../../platform/map/map-component';

interface MapContextValue {
  /** `null` when no map can be shown, as on Android without a Google Maps key. */
  PlatformMap: MapComponent | null;
  disableMap?: (error: unknown) => void;
}

export const MapContext = createContext<MapContextValue>({ PlatformMap: null });

export function useIsMapAvailable(): boolean {
  return useContext(MapContext).PlatformMap !== null;
}

interface MapProviderProps {
  component: MapComponent | null;
  children: ReactNode;
}

/**
 * Provides the entry point's map component. After it throws, every screen uses its layout without a
 * map.
 */
export function MapProvider({ component, children }: MapProviderProps) {
  const { reportError } = useRuntime().platform;
  const [hasFailed, setHasFailed] = useState(false);
  const value = useMemo<MapContextValue>(
    () => ({
      PlatformMap: hasFailed ? null : component,
      disableMap(error) {
        reportError(error);
        setHasFailed(true);
      },
    }),
    [component, hasFailed, reportError],
  );
  return <MapContext value={value}>{children}</MapContext>;
}
