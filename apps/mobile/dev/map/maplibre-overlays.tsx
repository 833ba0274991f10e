import type { Coordinates } from '@guide/core/geo';
import { Marker, type Map as MapLibre } from 'maplibre-gl';
import { useLayoutEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { MapComponentProps, MapUserPosition } from '../../src/platform/map/map-component';
import { FOLLOW_TOP_PADDING_RATIO } from '../../src/platform/map/map-geometry';
import {
  COUNT_BADGE_APPEARANCE,
  formatClusterCount,
  getCountBadgeLayout,
  getCountBadgeWidth,
  getMarkerLayout,
  MARKER_TOUCH_SIZE_DP,
  PENDING_MARKER_OPACITY,
  USER_POSITION_SVG,
  USER_POSITION_Z_INDEXES,
} from '../../src/platform/map/marker-appearance';
import { getUserPositionImageName } from '../../src/platform/map/marker-image-names';
import { FONT_FAMILIES, CategoryIcon } from '../../src/ui';

const BUTTON_STYLE: CSSProperties = {
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  width: MARKER_TOUCH_SIZE_DP,
  height: MARKER_TOUCH_SIZE_DP,
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  cursor: 'pointer',
  pointerEvents: 'auto',
};

const COUNT_BADGE_STYLE: CSSProperties = {
  position: 'absolute',
  display: 'grid',
  placeContent: 'center',
  boxSizing: 'border-box',
  height: COUNT_BADGE_APPEARANCE.height,
  border: `${COUNT_BADGE_APPEARANCE.outlineWidth}px solid ${COUNT_BADGE_APPEARANCE.outline}`,
  borderRadius: COUNT_BADGE_APPEARANCE.cornerRadius,
  background: COUNT_BADGE_APPEARANCE.fill,
  color: COUNT_BADGE_APPEARANCE.textColor,
  font: `${COUNT_BADGE_APPEARANCE.fontSize}px ${FONT_FAMILIES.bold}`,
};

const FOLLOWED_POSITION_STYLE: CSSProperties = {
  position: 'absolute',
  left: '50%',
  top: `${50 + FOLLOW_TOP_PADDING_RATIO * 50}%`,
  translate: '-50% -50%',
  zIndex: USER_POSITION_Z_INDEXES.arrow,
};

interface MarkerPortalProps {
  map: MapLibre;
  position: Coordinates;
  zIndex: number;
  children: ReactNode;
}

/** Markers are DOM elements, so that tests and assistive technology find them by role and name. */
function MarkerPortal({ map, position: { lat, lon }, zIndex, children }: MarkerPortalProps) {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    Object.assign(element.style, { display: 'flex', pointerEvents: 'none', zIndex });
    return new Marker({ element });
  });

  useLayoutEffect(() => {
    marker.setLngLat({ lat, lon });
  }, [marker, lat, lon]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(children, marker.getElement());
}

export function MapLibreOverlays({
  map,
  isFollowing,
  markers,
  clusters,
  userPosition,
  onMarkerPress,
  onClusterPress,
}: MapComponentProps & { map: MapLibre }) {
  return (
    <>
      {clusters?.map((cluster) => {
        const { id, kind, count, label } = cluster;
        const { offsetDp, zIndex } = getCountBadgeLayout(cluster);
        const badgeLayout = {
          width: getCountBadgeWidth(count),
          translate: `${offsetDp}px ${-offsetDp}px`,
        };
        return (
          <MarkerPortal key={id} map={map} position={cluster} zIndex={zIndex}>
            <button
              aria-label={label}
              style={BUTTON_STYLE}
              onClick={() => onClusterPress?.(cluster)}
            >
              {kind && (
                <CategoryIcon kind={kind} size={getMarkerLayout({ kind }).size} isOutlined />
              )}
              <span style={{ ...COUNT_BADGE_STYLE, ...badgeLayout }}>
                {formatClusterCount(count)}
              </span>
            </button>
          </MarkerPortal>
        );
      })}
      {markers?.map((marker) => {
        const { size, zIndex } = getMarkerLayout(marker);
        const opacity = marker.appearance === 'pending' ? PENDING_MARKER_OPACITY : 1;
        const symbol = (
          <CategoryIcon
            kind={marker.kind}
            size={size}
            isStale={marker.appearance === 'stale'}
            isOutlined
          />
        );
        return (
          <MarkerPortal key={marker.id} map={map} position={marker} zIndex={zIndex}>
            {onMarkerPress ? (
              <button
                aria-label={marker.label}
                style={{ ...BUTTON_STYLE, opacity }}
                onClick={() => onMarkerPress(marker)}
              >
                {symbol}
              </button>
            ) : (
              <div role="img" aria-label={marker.label} style={{ opacity }}>
                {symbol}
              </div>
            )}
          </MarkerPortal>
        );
      })}
      {userPosition && <UserPosition map={map} position={userPosition} isFollowing={isFollowing} />}
    </>
  );
}

interface UserPositionProps {
  map: MapLibre;
  position: MapUserPosition;
  isFollowing?: boolean;
}

function UserPosition({ map, position, isFollowing }: UserPositionProps) {
  const imageName = getUserPositionImageName(position, isFollowing);
  const source = `data:image/svg+xml,${encodeURIComponent(USER_POSITION_SVG[imageName])}`;
  // A marker would jump ahead at each fix while the camera glides after it.
  if (isFollowing) return <img alt="" src={source} style={FOLLOWED_POSITION_STYLE} />;
  return (
    <MarkerPortal map={map} position={position} zIndex={USER_POSITION_Z_INDEXES[imageName]}>
      <img alt="" src={source} />
    </MarkerPortal>
  );
}
