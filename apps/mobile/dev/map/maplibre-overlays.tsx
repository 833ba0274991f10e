import type { Coordinates } from '@guide/core/geo';
import { Marker } from '@vis.gl/react-maplibre';
import type { CSSProperties, ReactNode } from 'react';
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
  TEXT_LABEL_APPEARANCE,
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

const TEXT_LABEL_STYLE: CSSProperties = {
  padding: `0 ${TEXT_LABEL_APPEARANCE.padding}px`,
  borderRadius: TEXT_LABEL_APPEARANCE.cornerRadius,
  background: TEXT_LABEL_APPEARANCE.fill,
  color: TEXT_LABEL_APPEARANCE.textColor,
  font: `${TEXT_LABEL_APPEARANCE.fontSize}px/${TEXT_LABEL_APPEARANCE.height}px ${FONT_FAMILIES.bold}`,
  whiteSpace: 'nowrap',
};

const FOLLOWED_POSITION_STYLE: CSSProperties = {
  position: 'absolute',
  left: '50%',
  top: `${50 + FOLLOW_TOP_PADDING_RATIO * 50}%`,
  translate: '-50% -50%',
  zIndex: USER_POSITION_Z_INDEXES.arrow,
};

interface OverlayMarkerProps {
  position: Coordinates;
  zIndex: number;
  children: ReactNode;
}

/** Markers are DOM elements, so that tests and assistive technology find them by role and name. */
function OverlayMarker({ position: { lat, lon }, zIndex, children }: OverlayMarkerProps) {
  const style = { display: 'flex', pointerEvents: 'none', zIndex } as const;
  return (
    <Marker latitude={lat} longitude={lon} style={style}>
      {children}
    </Marker>
  );
}

export function MapLibreOverlays({
  isFollowing,
  markers,
  clusters,
  textLabels,
  userPosition,
  onMarkerPress,
  onClusterPress,
}: MapComponentProps) {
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
          <OverlayMarker key={id} position={cluster} zIndex={zIndex}>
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
          </OverlayMarker>
        );
      })}
      {textLabels?.map((label) => (
        <OverlayMarker key={label.id} position={label} zIndex={TEXT_LABEL_APPEARANCE.zIndex}>
          <span style={TEXT_LABEL_STYLE}>{label.text}</span>
        </OverlayMarker>
      ))}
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
          <OverlayMarker key={marker.id} position={marker} zIndex={zIndex}>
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
          </OverlayMarker>
        );
      })}
      {userPosition && <UserPosition position={userPosition} isFollowing={isFollowing} />}
    </>
  );
}

interface UserPositionProps {
  position: MapUserPosition;
  isFollowing?: boolean;
}

function UserPosition({ position, isFollowing }: UserPositionProps) {
  const imageName = getUserPositionImageName(position, isFollowing);
  const source = `data:image/svg+xml,${encodeURIComponent(USER_POSITION_SVG[imageName])}`;
  // A marker would jump ahead at each fix while the camera glides after it.
  if (isFollowing) return <img alt="" src={source} style={FOLLOWED_POSITION_STYLE} />;
  return (
    <OverlayMarker position={position} zIndex={USER_POSITION_Z_INDEXES[imageName]}>
      <img alt="" src={source} />
    </OverlayMarker>
  );
}
