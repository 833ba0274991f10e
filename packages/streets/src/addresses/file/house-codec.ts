import type { Coordinates } from '@guide/core/geo';
import { ByteReader } from '../../format/byte-reader';
import { ByteWriter } from '../../format/byte-writer';
import { convertToUnits, UNITS_PER_DEGREE } from '../../format/grid';

export interface House extends Coordinates {
  number: number;
  /** What follows the number, such as `/A` or `-26`. */
  suffix: string;
}

/** Each position is relative to the previous one on its side of the street, the first to `origin`. */
export function encodeHouses(houses: readonly House[], origin: Coordinates): Uint8Array {
  const sortedHouses = [...houses].sort(
    (first, second) => (first.number % 2) - (second.number % 2) || first.number - second.number,
  );
  const writer = new ByteWriter();
  writer.writeUnsigned(houses.length);
  let previous = origin;
  for (const house of sortedHouses) {
    writer.writeUnsigned(house.number);
    writer.writeUnsigned(house.suffix.length);
    for (const unit of house.suffix.split('')) writer.writeUnsigned(unit.charCodeAt(0));
    writer.writeSigned(convertToUnits(house.lat) - convertToUnits(previous.lat));
    writer.writeSigned(convertToUnits(house.lon) - convertToUnits(previous.lon));
    previous = house;
  }
  return writer.copyBytes();
}

export function decodeHouses(payload: Uint8Array, origin: Coordinates): House[] {
  const reader = new ByteReader(payload);
  let y = convertToUnits(origin.lat);
  let x = convertToUnits(origin.lon);
  return reader.readList(() => {
    const number = reader.readUnsigned();
    let suffix = '';
    for (let count = reader.readUnsigned(); count > 0; count--) {
      suffix += String.fromCharCode(reader.readUnsigned());
    }
    y += reader.readSigned();
    x += reader.readSigned();
    return { number, suffix, lat: y / UNITS_PER_DEGREE, lon: x / UNITS_PER_DEGREE };
  });
}
