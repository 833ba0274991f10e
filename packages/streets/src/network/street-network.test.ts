import { offsetCoordinates } from '@guide/core/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  convertToCoordinates,
  createTestEvent,
  createTestNetwork,
  createTestRoad,
  encodeTestRoads,
  runDrive,
  simulateDrive,
} from '../../test';
import { createBufferSource } from '../byte-source';
import { createBlockFileWriter, openBlockFile } from '../format/block-file';
import { ByteReader } from '../format/byte-reader';
import { readRoadRecord } from '../format/road-record';
import { StreetFileError } from '../format/street-file-error';
import { decodeTile, encodeTile } from '../format/tile-codec';
import { openStreetNetwork } from './street-network';

const ROADS = [
  createTestRoad('0,-500 0,0 0,500', { name: 'Hűvösvölgyi út' }),
  createTestRoad('-500,0 0,0 500,0', { roadNumber: 'M1;M7', roadClass: 'motorway' }),
  createTestRoad('40,200 40,400', { roadClass: 'service' }),
];

describe('findStreet', () => {
  const network = createTestNetwork(ROADS, {
    findSettlementName: () => 'Győr',
    isBuiltUp: () => true,
  });

  it('returns the street and settlement', () => {
    expect(network.findStreet(convertToCoordinates([10, -300]))).toEqual({
      name: 'Hűvösvölgyi út',
      settlement: 'Győr',
    });
  });

  it('names a road by its numbers when it has no name', () => {
    expect(network.findStreet(convertToCoordinates([300, 5]))?.name).toBe('M1, M7');
  });

  it('selects by heading at a junction', () => {
    const position = convertToCoordinates([2, 8]);
    expect(network.findStreet({ ...position, heading: 270 })?.name).toBe('M1, M7');
    expect(network.findStreet({ ...position, heading: 0 })?.name).toBe('Hűvösvölgyi út');
  });

  it('prefers a named street within the radius to a nearer unnamed one', () => {
    const position = convertToCoordinates([40, 300]);
    expect(network.findStreet(position)?.name).toBe('Hűvösvölgyi út');
    expect(network.findStreet(position, 20)?.name).toBe('');
  });

  it.each([convertToCoordinates([300, 300]), { lat: 90, lon: 0 }, { lat: NaN, lon: NaN }])(
    'returns null at %j',
    (position) => {
      expect(network.findStreet(position)).toBeNull();
    },
  );

  it('finds every point of a road in any part of the world', () => {
    const createDegreesArbitrary = (max: number) =>
      fc.integer({ min: -max * 1000, max: max * 1000 }).map((value) => value / 1000);
    fc.assert(
      fc.property(
        createDegreesArbitrary(70),
        createDegreesArbitrary(179),
        fc.nat(359),
        fc.nat(3000),
        (lat, lon, heading, offsetMeters) => {
          const start = { lat, lon };
          const end = offsetCoordinates(start, heading, 3000);
          const coordinates = [start, end].map((point) => [point.lon, point.lat]);
          const roadNetwork = createTestNetwork([
            { coordinates, roadClass: 'primary', name: '国道' },
          ]);
          expect(
            roadNetwork.findStreet(offsetCoordinates(start, heading, offsetMeters), 1)?.name,
          ).toBe('国道');
        },
      ),
    );
  });
});

describe('the encoder', () => {
  it('ignores repeated vertices and roads of zero length', () => {
    expect(encodeTestRoads([createTestRoad('0,0 0,0 0,100'), createTestRoad('5,5 5,5')])).toEqual(
      encodeTestRoads([createTestRoad('0,0 0,100')]),
    );
  });

  it('rejects invalid coordinates', () => {
    expect(() => encodeTestRoads([{ roadClass: 'primary', coordinates: [[19, 91]] }])).toThrow(
      'received [19, 91]',
    );
  });
});

it('reads a small part of a large file for one lookup', () => {
  const roads = Array.from({ length: 50 }, (_, index) =>
    createTestRoad(`${index * 1000},0 ${index * 1000},50000`),
  );
  const bytes = encodeTestRoads(roads);
  let readByteCount = 0;
  const network = openStreetNetwork({
    readBytes(offset, length) {
      readByteCount += length;
      return bytes.subarray(offset, offset + length);
    },
  });

  expect(network.findStreet(convertToCoordinates([25_000, 25_000]))).not.toBeNull();
  expect(readByteCount).toBeLessThan(bytes.length / 100);
});

describe('a damaged street file', () => {
  const bytes = encodeTestRoads(ROADS);

  function readAllStreets(fileBytes: Uint8Array): void {
    const network = openStreetNetwork(createBufferSource(fileBytes));
    network.findStreet(convertToCoordinates([0, 0]), 1000);
  }

  it('is rejected on opening when it is cut at any length', () => {
    for (let length = 0; length < bytes.length; length++) {
      expect(() => openStreetNetwork(createBufferSource(bytes.subarray(0, length)))).toThrow(
        'truncated',
      );
    }
  });

  it('is rejected when any byte changes', () => {
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), (index, mask) => {
        expect(() => readAllStreets(bytes.with(index, bytes[index]! ^ mask))).toThrow(
          StreetFileError,
        );
      }),
      { numRuns: 2000 },
    );
  });

  /** Rewrites every block of the file from `editedBytes`, with a matching checksum. */
  function recomputeChecksums(editedBytes: Uint8Array): Uint8Array {
    const [fileHeaderLength, blockHeaderLength] = [16, 8];
    const original = openBlockFile(createBufferSource(bytes));
    const writer = createBlockFileWriter();
    for (let offset = fileHeaderLength; ;) {
      const start = offset + blockHeaderLength;
      offset = start + original.readBlock(offset).length;
      const payload = editedBytes.subarray(start, offset);
      if (offset === bytes.length) return writer.finishFile(payload);
      writer.appendBlock(payload);
    }
  }

  it('gives a finite drive or a StreetFileError when edits pass the checksums', () => {
    expect(recomputeChecksums(bytes)).toEqual(bytes);
    const fixes = simulateDrive('0,-60 0,0 60,0', { speedKmh: 20 });
    const events = [createTestEvent([0, 100]), createTestEvent([100, 0])];
    const edit = fc.tuple(fc.nat(bytes.length - 1), fc.oneof(fc.nat(2), fc.nat(255)));
    fc.assert(
      fc.property(fc.array(edit, { minLength: 1, maxLength: 6 }), (edits) => {
        const editedBytes = edits.reduce(
          (result, [index, value]) => result.with(index, value),
          bytes,
        );
        try {
          const network = openStreetNetwork(createBufferSource(recomputeChecksums(editedBytes)));
          const { states } = runDrive({ network, events, fixes });
          return states.every(({ position, speedKmh, headingDegrees, nextEvent }) =>
            [position.lat, position.lon, speedKmh, headingDegrees, nextEvent?.distanceMeters].every(
              (value) => Number.isFinite(value ?? 0),
            ),
          );
        } catch (error) {
          if (error instanceof StreetFileError) return true;
          throw error;
        }
      }),
      { numRuns: 1000 },
    );
  });

  it.each([
    { fault: 'occurs twice', secondId: 1, vertices: [0, 0, 5, 5] },
    { fault: 'repeats a vertex', secondId: 2, vertices: [0, 0, 5, 5, 5, 5] },
  ])('names an edge that $fault', ({ fault, secondId, vertices }) => {
    const address = { row: 0, column: 0 };
    const road = readRoadRecord(new ByteReader(new Uint8Array(7)));
    const edges = [1, secondId].map((id) => ({ id, road, vertices }));
    expect(() => decodeTile(address, encodeTile(address, edges))).toThrow(`edge 1 ${fault}`);
  });

  it('names another kind of file and another format version', () => {
    expect(() => readAllStreets(new Uint8Array(100))).toThrow('not a street file');
    expect(() => readAllStreets(bytes.with(4, 9))).toThrow('format version 9, expected 1');
  });

  it('fails clearly when a tile with a valid checksum holds arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (payload) => {
        try {
          return decodeTile({ row: 0, column: 0 }, payload).every(
            ({ vertices }) => vertices.length >= 4,
          );
        } catch (error) {
          return error instanceof StreetFileError;
        }
      }),
      { numRuns: 2000 },
    );
  });
});
