import * as shared from '@guide/design/texts/en';

export const onboarding = {
  appName: shared.product.name,
  skip: 'Skip',
  continue: 'Continue',
  finish: 'Let’s go',
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  welcome: {
    title: 'Know what’s ahead',
    message: 'Speed cameras, accidents and parking, all over Hungary.',
    noAds: 'No ads, and no account needed',
    offline: 'Works offline',
    privacy: 'Your position stays on your phone',
    hint: 'Alerts need your precise location.',
  },
  alerts: {
    title: 'Start drive mode, then go',
    message:
      'Alerts sound only in drive mode. Once it is on, they also work behind Waze or Google Maps, and with the screen off.',
    exampleType: shared.roadEventTypes.speedcam,
    hint: 'Alerts and parking reminders use notifications.',
  },
  parking: {
    title: 'Park without typing',
    message: 'We write the parking SMS, and you send it. You can fill this in later too.',
  },
};
