import * as audio from 'expo-audio';
import * as speech from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import toneSource from '../../../assets/alert-tone.wav';
import type { AlertPlayer } from './alert-player';
import { findNavigationAudioOutput } from './navigation-audio-output';
import { createQueuedAlertPlayer } from './queued-alert-player';
import { createToneAndSpeechOutput } from './tone-and-speech-output';

const VIBRATION_PATTERN_MS = [0, 400, 200, 400];
// expo-speech reads the whole string as a language subtag on Android.
const VOICE_LOCALES =
  Platform.OS === 'android' ? { en: 'en', hu: 'hu' } : { en: 'en-GB', hu: 'hu-HU' };

export function createExpoAlertPlayer(reportError: (error: unknown) => void): AlertPlayer {
  return createQueuedAlertPlayer({
    output:
      findNavigationAudioOutput() ??
      createToneAndSpeechOutput({ audio, speech, toneSource, voiceLocales: VOICE_LOCALES }),
    deactivateAudio: () => audio.setIsAudioActiveAsync(false),
    vibrateDevice: () => Vibration.vibrate(VIBRATION_PATTERN_MS),
    reportError,
  });
}
