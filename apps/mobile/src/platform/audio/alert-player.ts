import type { Language } from '@guide/core/text';

/** Only the tone is audible with `tone`, as during a call, and with `speechFailed`. */
export type AnnouncementResult = 'spoken' | 'tone' | 'speechFailed' | 'suppressed' | 'failed';

export interface AlertPlayer {
  /** Plays a tone and then `text` on the current output. Announcements play in call order. */
  playAnnouncement(text: string, language: Language): Promise<AnnouncementResult>;
  /** Discards the current and the queued announcements. */
  stopAnnouncements(): Promise<void>;
  /**
   * Ends the ducking of other apps, unless an announcement is playing. Call it regularly: when a
   * call ends, expo-audio takes the audio focus on both systems, and emits no event.
   */
  releaseAudioFocus(): void;
  vibrateDevice(): void;
}
