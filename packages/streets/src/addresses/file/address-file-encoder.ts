import type { Coordinates } from '@guide/core/geo';
import { createBlockFileWriter } from '../../format/block-file';
import { ByteWriter } from '../../format/byte-writer';
import { convertToUnits } from '../../format/grid';
import {
  ADDRESS_FILE_FORMAT,
  COLUMN_NAMES,
  LOCALITY_KINDS,
  WORD_KINDS,
  type ColumnName,
} from './address-tables';
import { splitAddressWords, STREET_TYPES } from './address-words';
import { encodeHouses, type House } from './house-codec';

// A phone verifies and decodes one block per step.
const WORDS_PER_BLOCK = 256;
const INTEGERS_PER_BLOCK = 8192;

const TITLES = ['dr', 'grof', 'baro', 'id', 'ifj'];
/** A word that stands between the first word and the street type of this many names is a given name. */
const MIN_GIVEN_NAME_COUNT = 5;

export interface Locality extends Coordinates {
  /** Empty for the streets that lie in no settlement. */
  name: string;
  /** Other names that find it, but are not shown. */
  aliases?: string[];
  kind: keyof typeof LOCALITY_KINDS;
  /** The settlement of a district, and the district or settlement of a quarter. */
  parent?: Locality;
  /** 0 when unknown. */
  population: number;
  postcodes: number[];
}

/** The part of a street that lies in one settlement or district. */
export interface AddressStreet extends Coordinates {
  name: string;
  locality: Locality;
  lengthMeters: number;
  houses: House[];
}

type NamedItem = Pick<Locality, 'name' | 'aliases'>;

function listNames({ name, aliases = [] }: NamedItem): string[] {
  return [...new Set([name, ...aliases])];
}

function createIdLookup<TItem>(items: readonly TItem[]): (item: TItem) => number {
  const idByItem = new Map(items.map((item, id) => [item, id]));
  return (item) => idByItem.get(item)!;
}

function listStarts(lists: readonly (readonly unknown[])[]): number[] {
  const starts = [0];
  for (const { length } of lists) starts.push(starts.at(-1)! + length);
  return starts;
}

function createVocabulary(names: readonly string[]) {
  const wordsByName = names.map((name) => splitAddressWords(name.replace(/ u\.?$/, ' utca')));
  const words = [...new Set(wordsByName.flat())].sort();
  const getWordId = createIdLookup(words);
  const namesByWord = words.map((): number[] => []);
  const innerCounts = words.map(() => 0);
  for (const [nameId, nameWords] of wordsByName.entries()) {
    const hasStreetType = nameWords.length > 1 && STREET_TYPES.includes(nameWords.at(-1)!);
    const indexedWords = hasStreetType ? nameWords.slice(0, -1) : nameWords;
    for (const word of new Set(indexedWords)) namesByWord[getWordId(word)]!.push(nameId);
    for (const word of nameWords.slice(1, -1)) innerCounts[getWordId(word)]!++;
  }

  function classifyWord(word: string, wordId: number): number {
    if (STREET_TYPES.includes(word)) return WORD_KINDS.streetType;
    if (TITLES.includes(word)) return WORD_KINDS.title;
    return innerCounts[wordId]! >= MIN_GIVEN_NAME_COUNT ? WORD_KINDS.givenName : WORD_KINDS.plain;
  }

  const columns = {
    wordKinds: words.map(classifyWord),
    wordNameStarts: listStarts(namesByWord),
    wordNames: namesByWord.flat(),
    nameWordStarts: listStarts(wordsByName),
    nameWords: wordsByName.flat().map(getWordId),
  };
  return { words, columns };
}

/** `localities` must include the locality of each street and the parent of each locality. */
export function encodeAddressFile(
  localities: readonly Locality[],
  unsortedStreets: readonly AddressStreet[],
): Uint8Array {
  const file = createBlockFileWriter(ADDRESS_FILE_FORMAT);
  const textEncoder = new TextEncoder();
  const names = [...new Set([...localities, ...unsortedStreets].flatMap(listNames))].sort();
  const getNameId = createIdLookup(names);
  const getLocalityId = createIdLookup(localities);

  function groupByName<TItem extends NamedItem>(items: readonly TItem[]): TItem[][] {
    const groups = names.map((): TItem[] => []);
    for (const item of items) {
      for (const name of listNames(item)) groups[getNameId(name)]!.push(item);
    }
    return groups;
  }

  const vocabulary = createVocabulary(names);
  const localitiesByName = groupByName(localities);
  const streetsByName = groupByName(unsortedStreets);
  const streets = streetsByName.flat();
  const columns: Record<ColumnName, number[]> = {
    ...vocabulary.columns,
    nameTextOffsets: names.map((name) => file.appendBlock(textEncoder.encode(name))),
    nameLocalityStarts: listStarts(localitiesByName),
    nameLocalities: localitiesByName.flat().map(getLocalityId),
    nameStreetStarts: listStarts(streetsByName),
    streetLocalities: streets.map(({ locality }) => getLocalityId(locality)),
    streetLats: streets.map(({ lat }) => convertToUnits(lat)),
    streetLons: streets.map(({ lon }) => convertToUnits(lon)),
    streetLengthsMeters: streets.map(({ lengthMeters }) => lengthMeters),
    streetHouseOffsets: streets.map((street) =>
      street.houses.length > 0 ? file.appendBlock(encodeHouses(street.houses, street)) : 0,
    ),
    localityNames: localities.map(({ name }) => getNameId(name)),
    localityKinds: localities.map(({ kind }) => LOCALITY_KINDS[kind]),
    localityParents: localities.map(({ parent }) => (parent ? getLocalityId(parent) : -1)),
    localityLats: localities.map(({ lat }) => convertToUnits(lat)),
    localityLons: localities.map(({ lon }) => convertToUnits(lon)),
    localityPopulations: localities.map(({ population }) => population),
    postcodes: localities.flatMap(({ postcodes }) => postcodes),
    postcodeLocalities: localities.flatMap(({ postcodes }, id) => postcodes.map(() => id)),
  };

  const root = new ByteWriter();
  function appendBlocks<TItem>(
    items: TItem[],
    itemsPerBlock: number,
    encodeItems: (items: TItem[]) => Uint8Array,
  ): void {
    root.writeUnsigned(Math.ceil(items.length / itemsPerBlock));
    for (let start = 0; start < items.length; start += itemsPerBlock) {
      root.writeUnsigned(file.appendBlock(encodeItems(items.slice(start, start + itemsPerBlock))));
    }
  }

  appendBlocks(vocabulary.words, WORDS_PER_BLOCK, (words) => textEncoder.encode(words.join(' ')));
  for (const columnName of COLUMN_NAMES) {
    root.writeUnsigned(columns[columnName].length);
    appendBlocks(
      columns[columnName],
      INTEGERS_PER_BLOCK,
      (values) => new Uint8Array(Int32Array.from(values).buffer),
    );
  }
  return file.finishFile(root.copyBytes());
}
