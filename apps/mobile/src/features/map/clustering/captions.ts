import { METERS_PER_DEGREE, type Coordinates } from '@guide/core/geo';
import type { MapCluster, MapMarker, MapRegion } from '../../../platform/map/map-component';
import { getLonDegreesPerDp, getMetersPerDp } from '../../../platform/map/map-geometry';
import { CAPTION_APPEARANCE, getCountLabelWidth } from '../../../platform/map/marker-appearance';

const MAX_CAPTION_COUNT = 24;
const PIN_RADIUS_DP = 15;
const MEAN_CHARACTER_WIDTH_DP = 6.5;
/** The free space around a pin that the user has not asked for. */
const OPTIONAL_PIN_MARGIN_DP = 14;

/** In dp, with `y` growing southwards. */
type Box = [minX: number, minY: number, maxX: number, maxY: number];
type Pin = Coordinates & Partial<Pick<MapCluster, 'count'> & Pick<MapMarker, 'caption'>>;

function getLatDegreesPerDp(region: MapRegion): number {
  return getMetersPerDp(region) / METERS_PER_DEGREE;
}

/** Tracks the parts of the screen that pins and captions occupy, starting with `pins`. */
function createCollisionIndex(region: MapRegion, pins: readonly Pin[]) {
  const lonDegreesPerDp = getLonDegreesPerDp(region.zoom);
  const latDegreesPerDp = getLatDegreesPerDp(region);

  function moveBox({ lat, lon }: Coordinates, [minX, minY, maxX, maxY]: Box): Box {
    const x = lon / lonDegreesPerDp;
    const y = -lat / latDegreesPerDp;
    return [x + minX, y + minY, x + maxX, y + maxY];
  }

  function getPinBox(pin: Pin): Box {
    const maxX = pin.count ? getCountLabelWidth(pin.count) : PIN_RADIUS_DP;
    return moveBox(pin, [-PIN_RADIUS_DP, -PIN_RADIUS_DP, maxX, PIN_RADIUS_DP]);
  }

  function getCaptionBox(pin: Pin): Box {
    const { width, offset, lineHeight } = CAPTION_APPEARANCE;
    const textWidth = (pin.caption?.length ?? 0) * MEAN_CHARACTER_WIDTH_DP;
    const halfWidth = Math.min(width, textWidth) / 2;
    const height = (textWidth > width ? 2 : 1) * lineHeight;
    return moveBox(pin, [-halfWidth, offset, halfWidth, offset + height]);
  }

  const occupiedBoxes = pins.map(getPinBox);

  /** Occupies `boxes` if each is at least `marginDp` from everything else, and returns whether it did. */
  function reserveBoxes(boxes: Box[], marginDp: number): boolean {
    const isFree = boxes.every((box) =>
      occupiedBoxes.every(
        (other) =>
          box[0] - marginDp >= other[2] ||
          box[2] + marginDp <= other[0] ||
          box[1] - marginDp >= other[3] ||
          box[3] + marginDp <= other[1],
      ),
    );
    if (isFree) occupiedBoxes.push(...boxes);
    return isFree;
  }

  return { getPinBox, getCaptionBox, reserveBoxes };
}

/** Keeps, in order of priority, the `markers` whose pin and caption are clear of all other pins. */
export function selectUncrowdedMarkers(
  region: MapRegion,
  markers: readonly MapMarker[],
  otherPins: readonly Pin[],
): MapMarker[] {
  const { getPinBox, getCaptionBox, reserveBoxes } = createCollisionIndex(region, otherPins);
  return markers
    .filter((marker) =>
      reserveBoxes([getPinBox(marker), getCaptionBox(marker)], OPTIONAL_PIN_MARGIN_DP),
    )
    .slice(0, MAX_CAPTION_COUNT);
}

/** Keeps all `markers`, and removes each caption that would overlap a pin or an earlier caption. */
export function omitCrowdedCaptions(
  region: MapRegion,
  markers: readonly MapMarker[],
  otherPins: readonly Pin[],
): MapMarker[] {
  const { getCaptionBox, reserveBoxes } = createCollisionIndex(region, [...markers, ...otherPins]);
  let captionCount = 0;
  return markers.map((marker) => {
    if (captionCount === MAX_CAPTION_COUNT || !reserveBoxes([getCaptionBox(marker)], 0))
      return { ...marker, caption: undefined };
    captionCount += 1;
    return marker;
  });
}

/** Returns the centres of `pins` and of their captions. */
export function listOccupiedPositions(region: MapRegion, pins: readonly Pin[]): Coordinates[] {
  const { offset, lineHeight } = CAPTION_APPEARANCE;
  const latOffset = (offset + lineHeight) * getLatDegreesPerDp(region);
  return pins.flatMap((pin) =>
    pin.caption ? [pin, { lat: pin.lat - latOffset, lon: pin.lon }] : [pin],
  );
}
