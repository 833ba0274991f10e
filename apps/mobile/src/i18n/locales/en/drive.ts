import * as shared from '@guide/design/texts/en';

export const drive = {
  title: 'Drive mode',
  map: 'The road ahead',
  stop: 'End drive mode',
  minimize: 'Back to the map, with alerts on',
  speed: 'Speed',
  nextAlert: 'Next alert',
  unnamedRoad: shared.roadEventLabels.unnamedRoad,
  builtUpArea: 'Built-up area',
  voiceOff: 'Voice off',
  dataAge: 'Updated {{age}}',
  searchingForGps: 'Searching for GPS',
  followingAlert: 'Then',
  nearSettlement: 'Near {{settlement}}',
  limit: {
    label: 'Speed limit {{speedKmh}}',
    assumedLabel: 'Assumed speed limit {{speedKmh}}',
    assumed: 'assumed',
  },
  paused: {
    title: 'Alerts paused',
    message: 'There is no GPS signal. Alerts resume when it returns.',
    unknownCause:
      'There is no GPS signal, or the app has lost location access or been closed. Tap to check.',
    denied: 'The app may no longer use your precise location. Tap to allow it again.',
    disabled: 'Location is off on this phone. Tap to turn it on.',
  },
  timeout: {
    title: 'Drive mode has ended',
    message: 'You have not driven for a while, so alerts are off to save the battery.',
    resume: 'Resume',
  },
  speechFailure: {
    title: 'Alerts cannot be spoken',
    message:
      'The tone still plays. When you have stopped, check the text-to-speech settings or restart the phone.',
  },
  noStreetData: 'The street data cannot be read here, so alerts are less precise.',
  startFailed: 'Drive mode could not start. Check that Location is on.',
  location: {
    title: 'Alerts need your precise location',
    message: 'It lets the app warn you before you reach a camera, and it stays on this phone.',
  },
  locationDisabled: {
    title: 'Location is off on this phone',
    message: 'Turn it on, and drive mode starts by itself.',
  },
  notification: { title: 'Drive mode is on', body: 'Watching the road ahead.' },
  votePrompt: '{{typeName}}: still there?',
  ownReportPrompt: '{{typeName}}: your report',
  quickReport: {
    title: 'What did you see?',
    hint: 'Placed where you were when you tapped Report. A closure is shown for {{hourCount}} hours.',
  },
  routeNotice: {
    title: 'On your usual route',
    notification: '{{typeName}} on your usual route',
  },
  speech: {
    usualRoute: 'On your usual route:',
    alert: '{{typeName}} {{distance}}{{street}}.',
    meters: 'in {{distanceMeters}} metres',
    kilometers_one: 'in one kilometre',
    kilometers_other: 'in {{count}} kilometres',
    limit: 'Speed limit {{speedKmh}}.',
    approximate: 'The position is approximate.',
    overspeed: 'Watch your speed.',
    timeout: 'Drive mode has ended, because you have not driven for a while.',
    soundTest: 'This is how alerts sound.',
  },
  settings: {
    title: 'Drive settings',
    summary: 'Voice, learned routes and night mode',
    isVoiceEnabled: {
      title: 'Voice',
      hint: 'Speaks each alert on the current audio output, hands-free kits included.',
    },
    isBuiltUpModeEnabled: {
      title: 'Detect built-up areas',
      hint: 'In towns, alerts come 100 m ahead unless you are over the limit.',
    },
    isOverspeedWarningEnabled: {
      title: 'Overspeed warning',
      hint: 'Warns once when you stay over the speed limit for a few seconds.',
    },
    isTurnLearningEnabled: {
      title: 'Learn my routes',
      hint: 'Warns about what is past your usual turns, and early about closures, accidents and jams on your usual route. Your routes stay on this phone, encrypted.',
    },
    erase: {
      action: 'Erase learned routes',
      title: 'Erase learned routes?',
      message: 'Until the app learns them again, alerts follow the road straight ahead.',
      confirm: 'Erase',
      done: 'Learned routes erased',
    },
    nightMode: 'Night mode',
    nightModes: { auto: 'Auto', on: 'On', off: 'Off' },
    soundTest: 'Sound test',
    soundTestResults: {
      spoken: 'Heard nothing? Raise the media volume, and set the car stereo to Bluetooth.',
      tone: 'Only the tone could play. End any call, and try again.',
      speechFailed: 'Only the tone could play. Check that a voice is installed for your language.',
      suppressed: 'A call or another app is using the audio. Alerts still vibrate and notify.',
      failed: 'The sound could not play. Alerts still vibrate and notify.',
    },
  },
};
