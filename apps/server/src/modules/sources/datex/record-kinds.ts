import type { RoadEvent, RoadEventSubtype } from '@guide/core/road-events';
import {
  findChild,
  findText,
  getLocalName,
  listElements,
  listTexts,
  type XmlElement,
} from '../../../infrastructure/xml';
import { RecordIssue } from './errors';

export type EventKind = Pick<RoadEvent, 'type' | 'subtype'>;

const MAX_QUOTED_LENGTH = 60;
const CLOSURE: EventKind = { type: 'closure' };
const ROADWORKS: EventKind = { type: 'roadworks' };
const LANE_CLOSURE: EventKind = { type: 'roadworks', subtype: 'laneClosure' };
const HAZARD: EventKind = { type: 'hazard' };

function createHazard(subtype: RoadEventSubtype): EventKind {
  return { type: 'hazard', subtype };
}

interface KindRule {
  /** The element whose value selects one of `variants`. */
  detailName?: string;
  variants?: [pattern: RegExp, kind: EventKind][];
  /** Applies when no variant does. Without it, such a record is skipped. */
  kind?: EventKind;
}

/** By the record's `xsi:type`. */
const KIND_RULES = new Map<string, KindRule>(
  Object.entries({
    Accident: { kind: { type: 'accident' } },
    AbnormalTraffic: { kind: { type: 'congestion' } },
    ConstructionWorks: { kind: ROADWORKS },
    MaintenanceWorks: { kind: ROADWORKS },
    RoadOrCarriagewayOrLaneManagement: {
      detailName: 'roadOrCarriagewayOrLaneManagementType',
      variants: [
        [/^(roadClosed|carriagewayClosures|closedPermanentlyForTheWinter)$/, CLOSURE],
        [/^(laneClosures|singleAlternateLineTraffic)$/, LANE_CLOSURE],
        [/^(narrowLanes|lanesDeviated|contraflow|newRoadworksLayout)$/, ROADWORKS],
        // The road is open for most of the period of these.
        [/^(intermittentShortTermClosures|overnightClosures)$/, ROADWORKS],
      ],
    },
    VehicleObstruction: {
      detailName: 'vehicleObstructionType',
      variants: [[/wrongCarriageway|load|slow|convoy|plough|gritting|highSpeed|reckless/i, HAZARD]],
      kind: createHazard('stoppedVehicle'),
    },
    GeneralObstruction: {
      detailName: 'obstructionType',
      variants: [
        [/^(objectOnTheRoad|obstructionOnTheRoad|shedLoad|debris)$/, createHazard('object')],
      ],
      kind: HAZARD,
    },
    EnvironmentalObstruction: {
      detailName: 'environmentalObstructionType',
      variants: [[/^fallenTrees$/, createHazard('object')]],
      kind: HAZARD,
    },
    InfrastructureDamageObstruction: {
      detailName: 'infrastructureDamageType',
      variants: [[/^damagedRoadSurface$/, createHazard('pothole')]],
      kind: HAZARD,
    },
    AnimalPresenceObstruction: { kind: createHazard('animal') },
    NonWeatherRelatedRoadConditions: { kind: HAZARD },
    WeatherRelatedRoadConditions: {
      detailName: 'weatherRelatedRoadConditionType',
      variants: [[/^(ice|icy|blackIce|freezing)/, createHazard('ice')]],
    },
  } satisfies Record<string, KindRule>),
);

const RAMP_PATTERN = /slipRoad|connectingCarriageway|parallelCarriageway|onConnector/i;
const NON_TRAFFIC_AREA_PATTERN = /cycle|foot|hardShoulder|emergencyLane|rushHourLane|busLane|layBy/;
/** In Hungary's five-digit road numbers, a third digit above 3 marks a junction's ramp. */
const HUNGARIAN_RAMP_NUMBER_PATTERN = /^\d\d[4-9]\d\d$/;

function getRecordType({ attributes }: XmlElement): string {
  const [, type = ''] =
    Object.entries(attributes).find(([name]) => getLocalName(name) === 'type') ?? [];
  return getLocalName(type);
}

function appliesToCars(record: XmlElement): boolean {
  const filters = record.children.filter(({ name }) => name === 'forVehiclesWithCharacteristicsOf');
  return (
    filters.length === 0 ||
    filters.some((filter) =>
      listTexts(filter, 'vehicleType').some((type) => /^(car|anyVehicle)$/.test(type)),
    )
  );
}

function isFullyBlocked(impact: XmlElement | undefined): boolean {
  return (
    /^(road|carriageway)Blocked$/.test(findText(impact, 'trafficConstrictionType') ?? '') ||
    Number(findText(impact, 'capacityRemaining')) === 0
  );
}

/** Publishers also report a closed lane, ramp or cycle track as a closed carriageway. */
function refineClosure(kind: EventKind, record: XmlElement, country: string): EventKind {
  const descriptions = listElements(record, 'supplementaryPositionalDescription');
  const listValues = (...names: string[]) =>
    descriptions.flatMap((element) => listTexts(element, ...names));
  const lanes = listValues('laneUsage', 'laneNumber').concat(listValues('lane'));
  // Version 3 nests the value in an element of the same name.
  const carriageways = descriptions
    .flatMap((element) => listElements(element, 'carriageway', 'locationDescriptor'))
    .flatMap((element) => element.text || listTexts(element, 'carriageway'));
  const matchesAll = (values: string[], pattern: RegExp) =>
    values.length > 0 && values.every((value) => pattern.test(value));

  if ([lanes, carriageways].some((values) => matchesAll(values, NON_TRAFFIC_AREA_PATTERN)))
    throw new RecordIssue('skipped', 'closes no regular traffic lane');
  if (kind !== CLOSURE) return kind;
  if (Number(findText(findChild(record, 'impact'), 'numberOfOperationalLanes')) > 0)
    return LANE_CLOSURE;
  const isRamp =
    matchesAll(carriageways, RAMP_PATTERN) ||
    (country === 'hu' &&
      matchesAll(listTexts(record, 'roadNumber'), HUNGARIAN_RAMP_NUMBER_PATTERN));
  return isRamp ? { type: 'closure', subtype: 'rampClosure' } : CLOSURE;
}

/** `country` is the publisher's, in lower case. */
export function classifyRecord(record: XmlElement, country: string): EventKind {
  const recordType = getRecordType(record);
  const { detailName, variants = [], kind: defaultKind } = KIND_RULES.get(recordType) ?? {};
  const detail = (detailName && findChild(record, detailName)?.text) ?? '';
  let kind = variants.find(([pattern]) => pattern.test(detail))?.[1] ?? defaultKind;
  const isIncident = kind?.type === 'accident' || kind?.type === 'congestion';
  if (!isIncident && kind !== LANE_CLOSURE && isFullyBlocked(findChild(record, 'impact')))
    kind = CLOSURE;

  if (!kind) {
    const names = [recordType || 'a record without xsi:type', detail].filter(Boolean);
    const label = names.map((name) => name.slice(0, MAX_QUOTED_LENGTH)).join(' ');
    throw new RecordIssue('skipped', `${label} has no road event type`);
  }
  if (!appliesToCars(record)) throw new RecordIssue('skipped', 'applies only to special vehicles');
  return kind === CLOSURE || kind === LANE_CLOSURE ? refineClosure(kind, record, country) : kind;
}
