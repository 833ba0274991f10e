import { parseGpx } from '@guide/streets/gpx';
import { useState } from 'react';
import { useStore } from 'zustand';
import { fetchPublicFile } from '../browser/public-files';
import { Choice, Section, type PanelProps } from './controls';

export function DriveControls({ simulator: { drivePlayer, stores } }: PanelProps) {
  const { playbackRate, progress } = useStore(drivePlayer.store);
  const isDriveModeOn = useStore(stores.location, (state) => state.driveNotification !== null);
  const [errorMessage, setErrorMessage] = useState('');

  async function playGpx(file: File | Promise<Response>): Promise<void> {
    setErrorMessage('');
    try {
      await drivePlayer.playDrive(parseGpx(await (await file).text()));
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <Section title="Drive">
      <p className="hint">
        {isDriveModeOn
          ? 'Drive mode is on. The demo drive passes a camera; it ends in parking zone Z1.'
          : 'Tap Drive mode in the app, then play the demo drive to get a camera alert.'}
      </p>
      <div className="actions">
        {progress === null ? (
          <button
            className="primary"
            onClick={() => void playGpx(fetchPublicFile('demo-drive.gpx'))}
          >
            Play the demo drive
          </button>
        ) : (
          <button className="primary" onClick={drivePlayer.stopDrive}>
            Stop the drive
          </button>
        )}
        <label className="button">
          Play a GPX file
          <input
            type="file"
            accept=".gpx"
            onChange={({ target }) => {
              if (target.files?.[0]) void playGpx(target.files[0]);
              target.value = '';
            }}
          />
        </label>
      </div>
      <progress aria-label="Drive progress" value={progress ?? 0} />
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <Choice<string>
        label="Playback rate"
        options={{ 1: 'Real time', 2: '2×', 4: '4×', 16: '16×', Infinity: 'Instant' }}
        value={String(playbackRate)}
        onChange={(value) => drivePlayer.store.setState({ playbackRate: Number(value) })}
      />
    </Section>
  );
}
