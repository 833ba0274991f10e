import type { Coordinates } from '@guide/core/geo';
import { useStore } from 'zustand';
import { Section, StoreSwitch, type PanelProps } from './controls';

const COORDINATE_FIELDS = [
  { name: 'lat', label: 'Latitude', maxDegrees: 90 },
  { name: 'lon', label: 'Longitude', maxDegrees: 180 },
] as const;

export function PositionControls({ simulator }: PanelProps) {
  const { drivePlayer, services, settings, stores } = simulator;
  const lastFix = useStore(stores.location, (state) => state.lastFix);

  function setPosition({ lat, lon }: Coordinates): void {
    drivePlayer.stopDrive();
    void services.location.emitFixes({ lat, lon });
  }

  return (
    <Section title="Position">
      <div className="actions">
        {settings.positions.map((position) => (
          <button key={position.label} onClick={() => setPosition(position)}>
            {position.label}
          </button>
        ))}
      </div>
      <form
        key={`${lastFix?.lat},${lastFix?.lon}`}
        className="actions"
        action={(form) =>
          setPosition({ lat: Number(form.get('lat')), lon: Number(form.get('lon')) })
        }
      >
        {COORDINATE_FIELDS.map(({ name, label, maxDegrees }) => (
          <input
            key={name}
            name={name}
            aria-label={label}
            type="number"
            step="any"
            min={-maxDegrees}
            max={maxDegrees}
            required
            defaultValue={lastFix?.[name].toFixed(5)}
          />
        ))}
        <button>Move</button>
      </form>
      <StoreSwitch label="GPS signal at a standstill" store={stores.sensors} field="hasGpsSignal" />
    </Section>
  );
}
