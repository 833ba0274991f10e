import { containsCoordinates, getBoundingBox, type Coordinates } from '@guide/core/geo';
import { DAY_MS } from '@guide/core/time';
import { getGridKey } from '../format/grid';
import type { Trip, Turn } from './trip';

/** About 5,000 km in a city, and 0.5 MB when encoded. */
const MAX_HISTORY_TURN_COUNT = 60_000;
const MAX_HISTORY_TRIP_COUNT = 500;
const MAX_TRIP_AGE_MS = 365 * DAY_MS;
/** About 110 by 75 m in Hungary. */
const CELLS_PER_DEGREE = 1000;

/** One object for all the trips that made the same turn. */
export interface HistoryTurn extends Turn {
  /** Oldest first. */
  trips: HistoryTrip[];
}

export interface HistoryTrip extends Trip {
  turns: HistoryTurn[];
}

/** A driver's recent trips, indexed by position. It does not depend on a street file. */
export interface TurnHistory {
  /** Oldest first. */
  readonly trips: readonly HistoryTrip[];
  /** Takes trips in the order driven, and drops the oldest ones that exceed a limit. */
  addTrip(trip: Trip): void;
  /** Returns the turns in the bounding box of the circle. */
  findTurnsNear(position: Coordinates, radiusMeters: number): HistoryTurn[];
}

function getCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

function getCellKey({ lat, lon }: Coordinates): number {
  return getGridKey(getCellIndex(lat), getCellIndex(lon));
}

export function createTurnHistory(): TurnHistory {
  const trips: HistoryTrip[] = [];
  const turnsByCell = new Map<number, HistoryTurn[]>();
  let turnCount = 0;

  function addTurn(turn: Turn, trip: HistoryTrip): HistoryTurn {
    const { lat, lon, entryBearingDegrees, exitBearingDegrees } = turn;
    const cellKey = getCellKey(turn);
    const cell = turnsByCell.get(cellKey);
    const existingTurn = cell?.find(
      (other) =>
        other.lat === lat &&
        other.lon === lon &&
        other.entryBearingDegrees === entryBearingDegrees &&
        other.exitBearingDegrees === exitBearingDegrees,
    );
    if (existingTurn) {
      existingTurn.trips.push(trip);
      return existingTurn;
    }
    const newTurn = { lat, lon, entryBearingDegrees, exitBearingDegrees, trips: [trip] };
    if (cell) cell.push(newTurn);
    else turnsByCell.set(cellKey, [newTurn]);
    return newTurn;
  }

  function removeOldestTrip(): void {
    const { turns } = trips.shift()!;
    turnCount -= turns.length;
    for (const turn of turns) {
      turn.trips.shift();
      if (turn.trips.length > 0) continue;
      const cellKey = getCellKey(turn);
      const cell = turnsByCell.get(cellKey)!;
      cell.splice(cell.indexOf(turn), 1);
      if (cell.length === 0) turnsByCell.delete(cellKey);
    }
  }

  return {
    trips,

    addTrip({ startedAtMs, turns }) {
      const trip: HistoryTrip = { startedAtMs, turns: [] };
      trip.turns = turns.map((turn) => addTurn(turn, trip));
      trips.push(trip);
      turnCount += turns.length;
      while (
        turnCount > MAX_HISTORY_TURN_COUNT ||
        trips.length > MAX_HISTORY_TRIP_COUNT ||
        startedAtMs - (trips[0] ?? trip).startedAtMs > MAX_TRIP_AGE_MS
      ) {
        removeOldestTrip();
      }
    },

    findTurnsNear(position, radiusMeters) {
      const box = getBoundingBox(position, radiusMeters);
      const maxRow = getCellIndex(box.maxLat);
      const maxColumn = getCellIndex(box.maxLon);
      const turns: HistoryTurn[] = [];
      for (let row = getCellIndex(box.minLat); row <= maxRow; row++) {
        for (let column = getCellIndex(box.minLon); column <= maxColumn; column++) {
          turnsByCell.get(getGridKey(row, column))?.forEach((turn) => {
            if (containsCoordinates(box, turn)) turns.push(turn);
          });
        }
      }
      return turns;
    },
  };
}
