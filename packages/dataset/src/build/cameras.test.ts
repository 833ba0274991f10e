import {
  convertToCoordinates,
  createTestNetwork,
  createTestRoad,
  type Point,
} from '@guide/streets/test';
import { expect, it } from 'vitest';
import { createCameraCollector } from './camera-collector';
import { parseEnforcementRelations } from './enforcement-relations';

/** The road runs north from n1 past the device n2, then east past the device n3 to n4. */
const network = createTestNetwork([createTestRoad('0,0 0,500 2000,500', { name: 'Main' })]);
const NODE_POINTS: Point[] = [
  [0, 0],
  [8, 100],
  [1900, 492],
  [2000, 500],
  [900, 0],
];
const NODE_LINES = NODE_POINTS.map(convertToCoordinates).map(
  ({ lat, lon }, index) => `n${index + 1} T x${lon} y${lat}`,
);
const FORWARD = 'Mn2@device,n1@from,n4@to';
const BACKWARD = 'Mn2@device,n4@from,n1@to';

function listCameras(relations: string[]) {
  const lines = relations.map((text, index) => `r${index} Ttype=enforcement,enforcement=${text}`);
  const collector = createCameraCollector(
    parseEnforcementRelations([...NODE_LINES, ...lines].join('\n')),
  );
  return collector.listCameras(network);
}

it.each<[string, string[], object[]]>([
  [
    "the road's heading at the device, and the limit",
    [`maxspeed,maxspeed=60%20%km/h ${FORWARD}`],
    [{ sourceId: 'node/2', street: 'Main', heading: 0, speedLimit: 60, subtype: undefined }],
  ],
  ['the device as a missing `to`', ['maxspeed Mn2@device,n4@from'], [{ heading: 180 }]],
  ['a missing `from`', ['maxspeed Mn2@device,n9@from,n4@to'], [{ heading: undefined }]],
  ['a device off the route', ['maxspeed Mn5@device,n1@from,n4@to'], [{ heading: undefined }]],
  ['a red-light camera', [`traffic_signals ${FORWARD}`], [{ subtype: 'redLight' }]],
  [
    'both ends of a section',
    [`average_speed ${FORWARD},n3@device,w1@section`],
    [
      { subtype: 'averageSpeed', heading: 0 },
      { subtype: 'averageSpeed', heading: 90 },
    ],
  ],
  [
    'the start of a section without devices',
    ['average_speed Mn1@from,n4@to'],
    [{ sourceId: 'node/1', subtype: 'averageSpeed', heading: 0 }],
  ],
  [
    'two kinds of enforcement for one direction',
    [`traffic_signals ${FORWARD}`, `maxspeed,maxspeed=50 ${FORWARD}`],
    [{ subtype: 'speedAndRedLight', heading: 0, speedLimit: 50 }],
  ],
  ['both directions', [`maxspeed ${FORWARD}`, `maxspeed ${BACKWARD}`], [{ heading: undefined }]],
  [
    'a different limit for each direction',
    [`maxspeed,maxspeed=50 ${FORWARD}`, `maxspeed,maxspeed=70 ${BACKWARD}`],
    [
      { sourceId: 'node/2', heading: 0, speedLimit: 50 },
      { sourceId: 'node/2/1', heading: 180, speedLimit: 70 },
    ],
  ],
  [
    'the lowest of its conditional limits',
    [`maxspeed,maxspeed=70,maxspeed:conditional=40%40%wet ${FORWARD}`],
    [{ speedLimit: 40 }],
  ],
  ['no camera for a toll gantry', [`toll ${FORWARD}`], []],
])('reads an enforcement relation: %s', (_description, relations, expectedCameras) => {
  expect(listCameras(relations)).toMatchObject(expectedCameras);
});
