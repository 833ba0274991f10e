import { createSerialQueue } from '@guide/core/async';
import { coordinatesSchema, getDistanceMeters, type Coordinates } from '@guide/core/geo';
import { formatTimestamp, timestampSchema } from '@guide/core/time';
import { deleteValue, readValue, writeValue } from '@guide/replica/sqlite';
import { z } from 'zod';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { openPersistentStore } from '../../storage/persistent-store';

export const MAX_CAR_NOTE_LENGTH = 200;
/** The photo has its own key, so that a launch does not read it. */
const PHOTO_KEY = 'parked-car-photo';
/** A pin that moves farther marks a new spot, with a new time. */
const MAX_CORRECTION_METERS = 200;

const parkedCarSchema = z.object({
  /** `null` for a note or photo that was saved without a fix, as in a garage. */
  position: coordinatesSchema.nullable(),
  note: z.string().max(MAX_CAR_NOTE_LENGTH),
  hasPhoto: z.boolean().default(false),
  parkedAt: timestampSchema,
});
export type ParkedCar = z.infer<typeof parkedCarSchema>;

const stateSchema = z.object({
  car: parkedCarSchema.nullable().default(null),
  /** Replaces `car` while its member is signed out. */
  hiddenCar: z.object({ car: parkedCarSchema, userId: z.string() }).nullable().default(null),
});

export interface CarDraft extends Pick<ParkedCar, 'position' | 'note'> {
  photoBase64: string | null;
}

export type ParkedCarService = Awaited<ReturnType<typeof createParkedCarService>>;

/** Keeps where the car stands. It never leaves the device. */
export async function createParkedCarService({ platform, session, userDatabase }: RuntimeContext) {
  const { store, updateState } = await openPersistentStore(userDatabase, 'parked-car', stateSchema);
  const enqueueTask = createSerialQueue();

  async function writeCar(car: ParkedCar | null, photoBase64: string | null): Promise<void> {
    if (photoBase64 !== null) await writeValue(userDatabase, PHOTO_KEY, photoBase64);
    await updateState({ car, hiddenCar: null });
    if (photoBase64 === null) await deleteValue(userDatabase, PHOTO_KEY);
  }

  function writeDraft({ position, note, photoBase64 }: CarDraft, parkedAt?: string): Promise<void> {
    const car = {
      position: position && { lat: position.lat, lon: position.lon },
      note,
      hasPhoto: photoBase64 !== null,
      parkedAt: parkedAt ?? formatTimestamp(platform.clock.getTimeMs()),
    };
    return writeCar(car, photoBase64);
  }

  session.addUserListener((userId) =>
    enqueueTask(async () => {
      const { hiddenCar } = store.getState();
      if (hiddenCar?.userId === userId) await updateState({ car: hiddenCar.car, hiddenCar: null });
    }).catch(platform.reportError),
  );
  session.addDeletionListener((userId) =>
    enqueueTask(async () => {
      if (store.getState().hiddenCar?.userId === userId) await writeCar(null, null);
    }),
  );

  return {
    store,
    /** A pin can reveal where `userId` lives. It returns with them, unless the car has moved since. */
    hideCar: (userId: string) =>
      enqueueTask(async () => {
        const { car } = store.getState();
        if (car) await updateState({ car: null, hiddenCar: { car, userId } });
      }),
    /** Marks a new parking spot, which discards the note and photo of the previous one. */
    markCar: (position: Coordinates) =>
      enqueueTask(() => writeDraft({ position, note: '', photoBase64: null })),
    /** Edits the current parking spot, or marks one. */
    saveDraft: (draft: CarDraft) =>
      enqueueTask(() => {
        const { car } = store.getState();
        const movedMeters =
          car?.position && draft.position ? getDistanceMeters(car.position, draft.position) : 0;
        return writeDraft(draft, movedMeters > MAX_CORRECTION_METERS ? undefined : car?.parkedAt);
      }),
    removeCar: () =>
      enqueueTask(async () => {
        const { car, hiddenCar } = store.getState();
        if (car ?? hiddenCar) await writeCar(null, null);
      }),
    readPhoto: async () =>
      store.getState().car?.hasPhoto ? readValue(userDatabase, PHOTO_KEY) : null,
  };
}
