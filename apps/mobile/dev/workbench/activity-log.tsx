import { PUSH_ID_PREFIX } from '@guide/core/notifications';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { formatClockTime, Section, StoreSwitch, type PanelProps } from './controls';

const MAX_ENTRY_COUNT = 100;

const speechStore = createStore(() => ({ isAudible: true }));

function useLogEntries({ stores }: PanelProps['simulator']) {
  const { announcements } = useStore(stores.audio);
  const { sentMessages } = useStore(stores.sms);
  const { replies } = useStore(stores.parkingOperator);
  const { delivered } = useStore(stores.notifications);
  const { openedLinks } = useStore(stores.links);
  return [
    ...announcements.map(({ timeMs, text, result }) => ({
      kind: 'Speech',
      timeMs,
      title: result,
      text,
    })),
    ...sentMessages.map(({ sentAtMs, phoneNumber, text }) => ({
      kind: 'SMS',
      timeMs: sentAtMs,
      title: phoneNumber,
      text,
    })),
    ...replies.map(({ timeMs, phoneNumber, text }) => ({
      kind: 'SMS',
      timeMs,
      title: `from ${phoneNumber}`,
      text,
    })),
    ...delivered.map(({ id, triggerTimeMs, title, body }) => ({
      kind: id.startsWith(PUSH_ID_PREFIX) ? 'Push' : 'Notification',
      timeMs: triggerTimeMs,
      title,
      text: body,
    })),
    ...openedLinks.map(({ timeMs, kind, target }) => ({
      kind: 'Link',
      timeMs,
      title: kind,
      text: target,
    })),
  ]
    .sort((first, second) => second.timeMs - first.timeMs)
    .slice(0, MAX_ENTRY_COUNT);
}

export function ActivityLog({ simulator }: PanelProps) {
  const entries = useLogEntries(simulator);

  useEffect(
    () =>
      simulator.stores.audio.subscribe(({ announcements }, previousState) => {
        const announcement = announcements[previousState.announcements.length];
        if (announcement?.result !== 'spoken' || !speechStore.getState().isAudible) return;
        const utterance = new SpeechSynthesisUtterance(announcement.text);
        utterance.lang = announcement.language;
        speechSynthesis.speak(utterance);
      }),
    [simulator],
  );

  return (
    <Section title="Activity">
      <StoreSwitch label="Read speech aloud" store={speechStore} field="isAudible" />
      {entries.length === 0 && (
        <p className="hint">The app’s speech, SMS, notifications, pushes and links appear here.</p>
      )}
      <ul>
        {entries.map(({ kind, timeMs, title, text }, index) => (
          <li key={index} className="log-entry">
            <span className="log-kind" data-kind={kind}>
              {kind}
            </span>
            <span className="hint">{title}</span>
            <time className="hint">{formatClockTime(timeMs)}</time>
            <p>{text}</p>
          </li>
        ))}
      </ul>
    </Section>
  );
}
