import type { Coordinates } from '@guide/core/geo';
import { MAP_COLORS, type MapColors } from '@guide/design/map-style';
import { Marker } from '@vis.gl/react-maplibre';
import type { CSSProperties, ReactNode } from 'react';
import type { MapComponentProps } from '../../src/platform/map/map-component';
import { FOLLOW_TOP_PADDING_RATIO } from '../../src/platform/map/map-geometry';
import {
  CAPTION_APPEARANCE,
  COUNT_LABEL_APPEARANCE,
  formatClusterCount,
  getCountLabelWidth,
  getMarkerLayout,
  MARKER_TOUCH_SIZE_DP,
  PENDING_MARKER_OPACITY,
  SELECTION_SVG,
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

const COUNT_LABEL_STYLE: CSSProperties = {
  position: 'absolute',
  left: '50%',
  display: 'grid',
  placeContent: 'center',
  boxSizing: 'border-box',
  height: COUNT_LABEL_APPEARANCE.height,
  paddingLeft: COUNT_LABEL_APPEARANCE.coveredWidth,
  border: `${COUNT_LABEL_APPEARANCE.outlineWidth}px solid ${COUNT_LABEL_APPEARANCE.outline}`,
  borderRadius: COUNT_LABEL_APPEARANCE.cornerRadius,
  background: COUNT_LABEL_APPEARANCE.fill,
  color: COUNT_LABEL_APPEARANCE.textColor,
  font: `${COUNT_LABEL_APPEARANCE.fontSize}px ${FONT_FAMILIES.bold}`,
};

const TEXT_LABEL_STYLE: CSSProperties = {
  padding: `0 ${TEXT_LABEL_APPEARANCE.padding}px`,
  borderRadius: TEXT_LABEL_APPEARANCE.cornerRadius,
  boxShadow: `inset 0 0 0 ${TEXT_LABEL_APPEARANCE.outlineWidth}px`,
  font: `${TEXT_LABEL_APPEARANCE.fontSize}px/${TEXT_LABEL_APPEARANCE.height}px ${FONT_FAMILIES.bold}`,
  whiteSpace: 'nowrap',
};

function getCaptionStyle({ label, labelHalo }: MapColors): CSSProperties {
  return {
    position: 'absolute',
    top: `calc(50% + ${CAPTION_APPEARANCE.offset}px)`,
    left: '50%',
    translate: '-50%',
    width: CAPTION_APPEARANCE.width,
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: 2,
    overflow: 'hidden',
    overflowWrap: 'anywhere',
    font: `${CAPTION_APPEARANCE.fontSize}px/${CAPTION_APPEARANCE.lineHeight}px ${FONT_FAMILIES.medium}`,
    textAlign: 'center',
    color: label,
    textShadow: `0 0 2px ${labelHalo}, 0 0 3px ${labelHalo}, 0 0 3px ${labelHalo}`,
  };
}

function getFollowedPositionStyle(bottomInsetDp: number): CSSProperties {
  return {
    position: 'absolute',
    left: '50%',
    top: `calc((100% - ${bottomInsetDp}px) * ${(1 + FOLLOW_TOP_PADDING_RATIO) / 2})`,
    translate: '-50% -50%',
    zIndex: USER_POSITION_Z_INDEXES.arrow,
  };
}

function formatSvgUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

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

export function MapLibreOverlays(props: MapComponentProps) {
  const { markers, clusters, textLabels, selectedPosition, onMarkerPress, onClusterPress } = props;
  const colors = MAP_COLORS[props.colorScheme];
  return (
    <>
      {selectedPosition && (
        <OverlayMarker position={selectedPosition} zIndex={0}>
          <img alt="" src={formatSvgUri(SELECTION_SVG)} />
        </OverlayMarker>
      )}
      {clusters?.map((cluster) => {
        const { id, kind, count, label } = cluster;
        const { size, zIndex } = getMarkerLayout(cluster);
        return (
          <OverlayMarker key={id} position={cluster} zIndex={zIndex}>
            <button
              aria-label={label}
              style={BUTTON_STYLE}
              onClick={() => onClusterPress?.(cluster)}
            >
              <span style={{ ...COUNT_LABEL_STYLE, width: getCountLabelWidth(count) }}>
                {formatClusterCount(count)}
              </span>
              <CategoryIcon kind={kind} size={size} isOutlined />
            </button>
          </OverlayMarker>
        );
      })}
      {textLabels?.map((label) => (
        <OverlayMarker key={label.id} position={label} zIndex={TEXT_LABEL_APPEARANCE.zIndex}>
          <span style={{ ...TEXT_LABEL_STYLE, background: colors.labelHalo, color: colors.zone }}>
            {label.text}
          </span>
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
            {marker.caption && (
              <span aria-hidden style={getCaptionStyle(colors)}>
                {marker.caption}
              </span>
            )}
          </OverlayMarker>
        );
      })}
      <UserPosition {...props} />
    </>
  );
}

function UserPosition({ userPosition, isFollowing, bottomInsetDp = 0 }: MapComponentProps) {
  if (!userPosition) return null;
  const imageName = getUserPositionImageName(userPosition, isFollowing);
  const source = formatSvgUri(USER_POSITION_SVG[imageName]);
  // A marker would jump ahead at each fix while the camera glides after it.
  if (isFollowing)
    return <img alt="" src={source} style={getFollowedPositionStyle(bottomInsetDp)} />;
  return (
    <OverlayMarker position={userPosition} zIndex={USER_POSITION_Z_INDEXES[imageName]}>
      <img alt="" src={source} />
    </OverlayMarker>
  );
}
