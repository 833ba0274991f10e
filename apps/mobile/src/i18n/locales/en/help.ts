export const help = {
  title: 'Help',
  summary: 'Self-check, feedback and licences',
  questions: {
    title: 'Common questions',
    alerts: {
      question: 'When do I get alerts?',
      answer:
        'Only in drive mode. Start it before you leave. You can then open Waze or lock the phone.',
    },
    offline: {
      question: 'What works offline?',
      answer: 'Fixed cameras, search, parking and your cards. Fresh reports need a connection.',
    },
    parking: {
      question: 'How do I know that my parking is paid?',
      answer: 'Only the reply to your SMS proves it. Wait for it, and for the reply to STOP too.',
    },
  },
  feedback: {
    title: 'Send feedback',
    operator: 'Opens the operator’s contact details',
    noMailApp: 'No e-mail app opened. Write to {{email}}.',
  },
  licenses: {
    title: 'Sources and licences',
    data: 'Data',
    mapData: 'Streets, addresses, places and cameras, under the Open Database License (ODbL)',
    officialEvents: 'Official road events',
    software: 'Open-source software',
  },
  selfCheck: {
    title: 'Self-check',
    summary: 'Will alerts and reminders work on this phone?',
    problems: 'To do',
    tests: 'Try it',
    unknown: 'Check it yourself',
    passed: 'In order',
    share: 'Share the results',
    shareHint: 'They hold no position, plate or account.',
  },
  verdicts: {
    alerts: {
      passed: 'Alerts are ready',
      warning: 'You may miss some alerts',
      failed: 'Alerts will not sound',
      hint: 'Start drive mode before you leave.',
    },
    reminders: {
      passed: 'Parking reminders are ready',
      warning: 'Parking reminders may be late or silent',
      failed: 'Parking reminders will not sound',
      hint: 'They also arrive while the app is closed.',
    },
  },
  reminderTest: {
    action: 'Send a test reminder',
    hint: 'Lock the phone now. If nothing sounds in {{seconds}} seconds, check the silent mode, Do Not Disturb and the app’s notification settings.',
    title: 'Test reminder',
    body: 'This is how we tell you that your parking is ending.',
  },
  remedies: {
    allow: 'Allow',
    enable: 'Turn on',
    update: 'Update',
  },
  checks: {
    location: 'Location access',
    gps: 'GPS signal',
    voice: 'Spoken alerts',
    eventTypes: 'Types of alert',
    banners: 'Alerts over other apps',
    powerSaver: 'Battery saver',
    batteryOptimization: 'Running in the background',
    background: 'Last drive in the background',
    streets: 'Offline map',
    events: 'Live road events',
    notifications: 'Notifications',
    doNotDisturb: 'Do Not Disturb',
    exactAlarms: 'Reminders on time',
    clock: 'The phone’s clock',
    sms: 'Sending SMS',
    push: 'Messages for your account',
    map: 'Map display',
    navigator: 'Navigation app',
    camera: 'Camera',
    storage: 'Free storage',
  },
  findings: {
    passed: 'In order.',
    disabled: 'Off.',
    unreadable: 'The phone did not answer. If this stays so, restart it.',
    locationDisabled: 'Location is off on this phone. Turn it on.',
    locationDenied: 'Allow the app to use your precise location.',
    locationApproximate: 'The app gets only your approximate location. Turn on precise location.',
    gpsPrecise: 'Accurate to {{meters}} m.',
    gpsCoarse: 'Accurate to only {{meters}} m. Check again outdoors.',
    gpsMissing: 'No position yet. Check again outdoors, with location access on.',
    voiceDisabled: 'You have turned them off, so alerts are silent.',
    voiceMissing:
      'No English voice is installed. Download one in the phone’s text-to-speech settings.',
    typesMuted:
      'You have turned off some types of road event. Turn on those that you want to hear.',
    powerSaver: 'It can stop GPS while the screen is off. Turn it off for the drive.',
    batteryOptimized:
      'The phone may stop the app during a drive. Exempt it from battery optimisation.',
    backgroundUntested:
      'Drive for a few minutes in drive mode with the screen off, then look here.',
    backgroundSteady: 'Measured for {{duration}}. The longest gap in GPS was {{gapSeconds}} s.',
    backgroundGap:
      'GPS stopped for {{gapSeconds}} s. Unless you were in a tunnel or garage, lift the app’s battery restrictions.',
    streetsUnreadable:
      'The streets cannot be read, so alerts are less precise. Free some storage and restart the app.',
    sampleData: 'This version contains fictional sample data. Install the app from the store.',
    eventsOutdated:
      'No fresh reports are arriving. Check your connection. Fixed cameras alert without one too.',
    updateRequired: 'This version does not receive every event. Update the app.',
    notificationsUndetermined: 'Allow the app to send notifications.',
    notificationsDenied: 'Allow notifications in the app’s settings.',
    remindersMuted: 'Parking reminders are hidden or silent. Turn them on with sound.',
    bannersMuted:
      'You will not see an alert over your navigator, or learn that alerts have paused. Turn on the app’s notifications.',
    doNotDisturb: 'It is on, and can silence reminders. Turn it off, or make the app an exception.',
    focusUnknown: 'The app cannot see your Focus mode. Allow its Time Sensitive notifications.',
    alarmsDenied: 'Allow “Alarms & reminders” for the app, or a reminder can be late.',
    alarmsUnknown:
      'The app cannot see this setting. Make sure that “Alarms & reminders” is allowed.',
    clockWrong: 'It is wrong, and parking times will be too. Turn on automatic date and time.',
    smsUnavailable: 'This device cannot send SMS. Check the SIM, or pay at the parking meter.',
    pushBlocked: 'To hear of promotions and of what you have submitted, allow notifications.',
    pushPending: 'This phone does not receive them yet. Check your connection.',
    pushUnsupported: 'This version cannot receive them. Update the app from the store.',
    mapUnavailable:
      'The map cannot be drawn, but lists and alerts work. Restart the app, or update it from the store.',
    navigatorMissing: 'None is installed. Install Waze or Google Maps to get directions.',
    cameraBlocked: 'Allow the camera to scan your cards.',
    storageLow: 'The phone is nearly full, so saving can fail. Free some storage.',
  },
};
