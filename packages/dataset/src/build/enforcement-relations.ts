import type { Coordinates } from '@guide/core/geo';
import type { OsmTags } from './osm-feature';

export interface OsmNode extends Coordinates {
  /** For example `node/42`. */
  id: string;
  tags: OsmTags;
}

/** A `type=enforcement` relation: its devices check the traffic that goes from `from` to `to`. */
export interface EnforcementRelation {
  tags: OsmTags;
  deviceNodes: OsmNode[];
  fromNodes: OsmNode[];
  toNodes: OsmNode[];
}

/** OPL writes a special character as its hexadecimal code point between percent signs. */
function decodeOplText(text: string): string {
  return text.replace(/%([\da-f]+)%/g, (_, hex: string) => String.fromCodePoint(parseInt(hex, 16)));
}

/** Parses a line such as `n1 Tkey=value x19 y47` or `r1 Tkey=value Mn1@role`. */
function parseOplObject(line: string) {
  const [reference = '', ...fields] = line.split(' ');
  const getField = (letter: string) => fields.find((field) => field.startsWith(letter))?.slice(1);
  const listPairs = (letter: string, separator: string) =>
    (getField(letter)?.match(/[^,]+/g) ?? []).map(
      (pair) => pair.split(separator).map(decodeOplText) as [string, string],
    );
  return {
    reference,
    tags: Object.fromEntries(listPairs('T', '=')),
    lat: parseFloat(getField('y') ?? ''),
    lon: parseFloat(getField('x') ?? ''),
    referenceRolePairs: listPairs('M', '@'),
  };
}

/** Parses relations and their nodes in osmium's OPL format. Nodes outside the extract are omitted. */
export function parseEnforcementRelations(oplText: string): EnforcementRelation[] {
  const objects = oplText.split('\n').map(parseOplObject);
  const nodeByReference = new Map<string, OsmNode>();
  for (const { reference, tags, lat, lon } of objects) {
    if (Number.isNaN(lat + lon)) continue;
    nodeByReference.set(reference, { id: `node/${reference.slice(1)}`, tags, lat, lon });
  }
  return objects
    .filter(({ reference, tags }) => reference.startsWith('r') && tags.type === 'enforcement')
    .map(({ tags, referenceRolePairs }) => {
      const listNodes = (expectedRole: string) =>
        referenceRolePairs
          .filter(([, role]) => role === expectedRole)
          .flatMap(([reference]) => nodeByReference.get(reference) ?? []);
      return {
        tags,
        deviceNodes: listNodes('device'),
        fromNodes: listNodes('from'),
        toNodes: listNodes('to'),
      };
    });
}
