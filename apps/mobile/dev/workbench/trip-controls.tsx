import { useState } from 'react';
import { useStore } from 'zustand';
import type { DemoStep } from '../browser/demo-trip';
import { Section, type PanelProps } from './controls';

const INSTRUCTIONS: Record<DemoStep, string> = {
  navigate: 'On the phone, type “Hajós utca 15”, open the result and tap Navigate.',
  drive: 'The navigator covers the app. Listen for the camera alert.',
  park: 'You have arrived. You park and walk away from the car.',
  pay: 'The app has marked the car. In a paid zone it offers “Pay for parking”: tap that, enter a plate such as ABC-123, and start.',
  return: 'Parking is running. Now forget to stop it.',
  depart: 'You walk back to the car and drive off.',
  stop: 'The app has noticed, and said so aloud. Tap “Send STOP”.',
  done: 'That was the whole trip. Activity lists the speech and both messages.',
};
const STEPS = Object.keys(INSTRUCTIONS);

export function TripControls({ simulator: { demoTrip } }: PanelProps) {
  const { step } = useStore(demoTrip.store);
  const [errorMessage, setErrorMessage] = useState('');

  function startTrip(): void {
    setErrorMessage('');
    demoTrip.playTrip().catch((error: unknown) => setErrorMessage(String(error)));
  }

  return (
    <Section title="Demo trip">
      {step ? (
        <p role="status" className="notification">
          <strong>
            Step {STEPS.indexOf(step) + 1} of {STEPS.length}
          </strong>
          {INSTRUCTIONS[step]}
        </p>
      ) : (
        <p className="hint">
          Start here: find an address, hear an alert behind the navigator, park, pay and drive away.
          You use the phone, and the simulator drives.
        </p>
      )}
      <div className="actions">
        {step === 'return' && (
          <button className="primary" onClick={demoTrip.driveOff}>
            Drive away
          </button>
        )}
        {step === null || step === 'done' ? (
          <button className="primary" onClick={startTrip}>
            Start the demo trip
          </button>
        ) : (
          <button onClick={demoTrip.cancelTrip}>Cancel the trip</button>
        )}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </Section>
  );
}
