import { useStore } from 'zustand';
import type { FakeSmsGateway } from '../stand-ins/fake-sms-gateway';
import '../workbench/simulator.css';

/** Simulates the system's modal SMS composer. */
export function SmsComposer({ gateway }: { gateway: FakeSmsGateway }) {
  const draft = useStore(gateway.store, (state) => state.draft);
  if (!draft) return null;
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="simulator sms-composer"
      aria-label="SMS composer"
      onCancel={() => gateway.closeComposer('cancel')}
    >
      <h2>Messages</h2>
      <p>
        To <strong>{draft.phoneNumber}</strong>
      </p>
      <p className="sms-text">{draft.text}</p>
      <div className="actions">
        <button onClick={() => gateway.closeComposer('cancel')}>Cancel</button>
        <button className="primary" onClick={() => gateway.closeComposer('send')}>
          Send
        </button>
      </div>
    </dialog>
  );
}
