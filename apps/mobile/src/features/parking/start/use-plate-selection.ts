import { parsePlate } from '@guide/core/parking';
import { useState } from 'react';
import { createPlateInput, type PlateInput } from '../components/plate-fields';
import { useLatestSession, useVehicles } from '../use-parking-state';

export type PlateSelection = ReturnType<typeof usePlateSelection>;

/** Starts with the vehicle that was parked last. A `null` `savedPlate` selects the typed `input`. */
export function usePlateSelection() {
  const vehicles = useVehicles();
  const latestPlate = useLatestSession()?.plate;
  const [chosenPlate, setChosenPlate] = useState<string | null>();
  const [input, setInput] = useState(createPlateInput(undefined));

  const savedPlates = vehicles.map(({ plate }) => plate);
  const preferredPlate = [chosenPlate, latestPlate, ...savedPlates].find(
    (plate) => plate && savedPlates.includes(plate),
  );
  const savedPlate = chosenPlate === null ? null : (preferredPlate ?? null);

  return {
    vehicles,
    savedPlate,
    input,
    plate: savedPlate ?? parsePlate(input.text, input),
    selectSavedPlate: (plate: string | null) => setChosenPlate(plate),
    changeInput: (nextInput: PlateInput) => {
      // Vehicles that arrive from the server meanwhile must not replace what the user is typing.
      setChosenPlate(null);
      setInput(nextInput);
    },
  };
}
