export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  /** Does nothing where the phone cannot play it, or its owner has turned touch feedback off. */
  playFeedback: (feedback: HapticFeedback) => void;
}
