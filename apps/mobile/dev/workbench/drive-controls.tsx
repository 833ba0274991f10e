import { parseGpx } from '@guide/streets/gpx';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Choice, Section, type PanelProps } from './controls';

export function DriveControls({ simulator }: PanelProps) {
  const { drivePlayer, playDemoDrive, settings } = simulator;
  const { playbackRate, progress } = useStore(drivePlayer.store);
  const [errorMessage, setErrorMessage] = useState('');

  function startPlayback(playDrive: () => Promise<void>): void {
    setErrorMessage('');
    playDrive().catch((error: unknown) => setErrorMessage(String(error)));
  }

  return (
    <Section title="Drive">
      <p className="hint">
        {settings.isSampleDataset
          ? 'The demo drive starts drive mode, passes a camera and ends in zone Z1.'
          : 'The demo drive starts drive mode and passes the fixed camera nearest to the position.'}
      </p>
      <div className="actions">
        {progress === null ? (
          <button onClick={() => startPlayback(playDemoDrive)}>Play the demo drive</button>
        ) : (
          <button onClick={drivePlayer.stopDrive}>Stop the drive</button>
        )}
        <label className="button">
          Play a GPX file
          <input
            type="file"
            accept=".gpx"
            onChange={({ target }) => {
              const file = target.files?.[0];
              if (file) startPlayback(() => file.text().then(parseGpx).then(drivePlayer.playDrive));
              target.value = '';
            }}
          />
        </label>
      </div>
      <progress aria-label="Drive progress" value={progress ?? 0} />
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <Choice<string>
        label="Playback rate"
        options={{ 1: 'Real time', 2: '2×', 4: '4×', 8: '8×', 16: '16×', Infinity: 'Instant' }}
        value={String(playbackRate)}
        onChange={(value) => drivePlayer.store.setState({ playbackRate: Number(value) })}
      />
    </Section>
  );
}
