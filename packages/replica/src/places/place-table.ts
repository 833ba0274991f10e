import {
  getPricePerHour,
  hasDiscount,
  isCarParkWithoutDetails,
  type Place,
} from '@guide/core/places';
import type { FeedTable } from '../feeds/feed-table';
import type { SqlExecutor } from '../sqlite/database';
import {
  BAND_SHIFT,
  createRange,
  getCellShift,
  MAX_COUNTED_ZOOM,
  MIN_COUNTED_ZOOM,
  toGridPoint,
} from './place-grid';
import { getIndexWords } from './search-words';

/** Limits how long one step of a large synchronization blocks the JavaScript thread. */
const WRITE_BATCH_SIZE = 500;

const ZOOM_ROWS_SQL = createRange(MIN_COUNTED_ZOOM, MAX_COUNTED_ZOOM)
  .map((zoom) => `(${zoom}, ${getCellShift(zoom)})`)
  .join(', ');

const IS_CELL_OF_DELETED_PLACE_SQL = `
  (zoom, cell_y, cell_x, category) IN (
    SELECT zoom, OLD.y >> shift, OLD.x >> shift, OLD.category FROM place_zooms
    WHERE OLD.end_ms IS NULL
  )`;

/** A query must repeat this condition to use its partial index. */
export const ACCEPTS_CARDS_SQL = `instr(record, '"acceptedCardProgramIds"') > 0`;

// `places` holds only what queries filter and sort by, so that a scan reads few pages. Triggers
// derive `place_words` and `place_cells` from it. Events expire, so they are not counted in cells.
// `place_words` is an ordinary table, because the browser's SQLite has no FTS5.
const SCHEMA_SQL = `
  CREATE TABLE place_records (key INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, record TEXT NOT NULL);
  CREATE INDEX place_records_with_cards ON place_records (key) WHERE ${ACCEPTS_CARDS_SQL};

  CREATE TABLE places (
    key INTEGER PRIMARY KEY,
    category TEXT NOT NULL,
    band INTEGER NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    words TEXT NOT NULL, -- A JSON array.
    has_discount INTEGER NOT NULL,
    has_hours INTEGER NOT NULL,
    is_car_park_without_details INTEGER NOT NULL,
    is_park_and_ride INTEGER NOT NULL,
    price INTEGER,
    significance INTEGER NOT NULL,
    end_ms INTEGER -- Set for events only.
  );
  CREATE INDEX places_by_position ON places (
    category, is_car_park_without_details, band, x, y, end_ms, has_discount, has_hours, is_park_and_ride, price,
    significance, words
  );
  CREATE INDEX places_by_end ON places (end_ms) WHERE end_ms IS NOT NULL;

  CREATE TABLE place_words (word TEXT, key INTEGER, PRIMARY KEY (word, key)) WITHOUT ROWID;

  CREATE TABLE place_zooms (zoom INTEGER PRIMARY KEY, shift INTEGER NOT NULL);
  INSERT INTO place_zooms VALUES ${ZOOM_ROWS_SQL};

  CREATE TABLE place_cells (
    zoom INTEGER,
    cell_y INTEGER,
    cell_x INTEGER,
    category TEXT,
    place_count INTEGER NOT NULL,
    x_sum INTEGER NOT NULL,
    y_sum INTEGER NOT NULL,
    key_sum INTEGER NOT NULL, -- Identifies the place of a cell that has only one.
    PRIMARY KEY (zoom, cell_y, cell_x, category)
  ) WITHOUT ROWID;

  CREATE TRIGGER place_inserted AFTER INSERT ON places BEGIN
    INSERT INTO place_words SELECT value, NEW.key FROM json_each(NEW.words);
    INSERT INTO place_cells
      SELECT zoom, NEW.y >> shift, NEW.x >> shift, NEW.category, 1, NEW.x, NEW.y, NEW.key
      FROM place_zooms WHERE NEW.end_ms IS NULL
      ON CONFLICT DO UPDATE SET
        place_count = place_count + 1, x_sum = x_sum + NEW.x, y_sum = y_sum + NEW.y,
        key_sum = key_sum + NEW.key;
  END;

  CREATE TRIGGER place_deleted AFTER DELETE ON places BEGIN
    DELETE FROM place_records WHERE key = OLD.key;
    DELETE FROM place_words WHERE key = OLD.key AND word IN (SELECT value FROM json_each(OLD.words));
    UPDATE place_cells SET
      place_count = place_count - 1, x_sum = x_sum - OLD.x, y_sum = y_sum - OLD.y,
      key_sum = key_sum - OLD.key
      WHERE ${IS_CELL_OF_DELETED_PLACE_SQL};
    DELETE FROM place_cells WHERE place_count = 0 AND ${IS_CELL_OF_DELETED_PLACE_SQL};
  END;`;

const DROP_SCHEMA_SQL = ['places', 'place_records', 'place_words', 'place_zooms', 'place_cells']
  .map((tableName) => `DROP TABLE ${tableName};`)
  .join('');

function createIndexRow(place: Place) {
  return {
    id: place.id,
    category: place.category,
    ...toGridPoint(place),
    words: getIndexWords(place),
    hasDiscount: hasDiscount(place),
    hasHours: Boolean(place.hours),
    isCarParkWithoutDetails: isCarParkWithoutDetails(place),
    isParkAndRide: place.carPark?.isParkAndRide === true,
    price: getPricePerHour(place),
    significance: place.sight?.significance ?? 0,
    endMs: place.event && Date.parse(place.event.endAt),
  };
}

async function deletePlaces(transaction: SqlExecutor, ids: readonly string[]): Promise<void> {
  await transaction.runStatement(
    `DELETE FROM places WHERE key IN (
       SELECT key FROM place_records WHERE id IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(ids)],
  );
}

async function insertPlaces(transaction: SqlExecutor, places: readonly Place[]): Promise<void> {
  await transaction.runStatement(
    // Only the index needs the search terms.
    `INSERT INTO place_records (id, record)
     SELECT value ->> 'id', json_remove(value, '$.searchTerms') FROM json_each(?)`,
    [JSON.stringify(places)],
  );
  await transaction.runStatement(
    `INSERT INTO places
     SELECT
       (SELECT record.key FROM place_records AS record WHERE record.id = value ->> 'id'),
       value ->> 'category', (value ->> 'y') >> ${BAND_SHIFT}, value ->> 'x', value ->> 'y',
       value -> 'words', value ->> 'hasDiscount', value ->> 'hasHours', value ->> 'isCarParkWithoutDetails',
       value ->> 'isParkAndRide', value ->> 'price', value ->> 'significance', value ->> 'endMs'
     FROM json_each(?)`,
    [JSON.stringify(places.map(createIndexRow))],
  );
}

export const placeTable: FeedTable<Place> = {
  name: 'places',
  schemaSql: SCHEMA_SQL,
  async writeChanges(transaction, { isReset, upserts, deletedIds }) {
    // Deleting the rows instead would run the trigger for each of them.
    if (isReset) await transaction.executeScript(DROP_SCHEMA_SQL + SCHEMA_SQL);
    else await deletePlaces(transaction, [...deletedIds, ...upserts.map(({ id }) => id)]);

    for (let offset = 0; offset < upserts.length; offset += WRITE_BATCH_SIZE) {
      await insertPlaces(transaction, upserts.slice(offset, offset + WRITE_BATCH_SIZE));
    }
  },
};
