import type { Language } from '@guide/core/text';

/** `tone` means that only the tone was audible, as during a call. */
export type AnnouncementResult = 'spoken' | 'tone' | 'suppressed' | 'failed';

export interface AlertPlayer {
  /** Plays a tone and then `text` on the current output. Announcements play in call order. */
  playAnnouncement(text: string, language: Language): Promise<AnnouncementResult>;
  /** Discards the current and the queued announcements. */
  stopAnnouncements(): Promise<void>;
  vibrateDevice(): void;
}
