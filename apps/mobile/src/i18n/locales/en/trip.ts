import * as shared from '@guide/design/texts/en';

export const trip = {
  navigators: {
    waze: 'Waze',
    google: 'Google Maps',
    apple: 'Apple Maps',
    osmand: 'OsmAnd',
    organicMaps: 'Organic Maps',
    other: 'Another app',
  },
  navigate: {
    action: 'Navigate',
    choose: 'Navigate with',
    chooseHint: 'Alerts keep running behind it. You can change the app on the Account tab.',
    noApp: 'No navigation app was found on this phone.',
    alertsOff: 'You will get no alerts',
    noLocation: 'Alerts need Location switched on, and access to your precise location.',
    withoutAlerts: 'Navigate without alerts',
  },
  arrival: {
    title: {
      paid: 'Parked? You have to pay here',
      paidSoon: 'Parked? Paid hours start soon',
      unknown: 'Parked? You may have to pay here',
    },
    message: 'Zone {{zoneCode}}, {{price}} an hour. Check the sign.',
    messageWithEnd: 'Zone {{zoneCode}}, {{price}} an hour until {{time}}. Check the sign.',
    messageWithStart: 'Zone {{zoneCode}}, {{price}} an hour from {{time}}. Check the sign.',
    oldDataMessage: 'Zone {{zoneCode}}. Check the sign for today’s price and hours.',
    reminder: 'If your car is still in zone {{zoneCode}}, start parking.',
    action: 'Pay for parking',
  },
  departure: {
    title: 'Parking has not been stopped',
    message: 'Send STOP for {{plate}} when it is safe.',
    speech: 'Parking has not been stopped. Send stop when it is safe.',
  },
  dismissOffer: 'Not now',
  car: {
    title: 'Your car',
    map: 'Position of your car',
    noPosition: 'No position yet. A note or a photo is enough.',
    spot: 'Parking spot',
    parkedAt: 'Parked since {{time}}',
    mark: 'Mark where you parked',
    edit: 'Move the pin, add a note or a photo',
    navigate: 'Navigate to car',
    note: shared.fields.note,
    notePlaceholder: 'For example, level 2',
    photo: 'Photo of the parking spot',
    removePhoto: 'Remove photo',
    remove: 'Remove the pin',
    removeQuestion: 'Remove the pin?',
    removeMessage: 'Its note and photo go too. This does not stop paid parking.',
    emptyTitle: 'Your car is not marked',
    emptyMessage:
      'Drive mode marks it when you park. You can also mark it yourself, without paying.',
    privacy: 'Kept only on this phone, until you next drive off in drive mode.',
  },
  settings: {
    title: 'Navigation and arrival',
    navigator: 'Navigation app',
    navigatorHint:
      'Navigate starts drive mode and opens the one you choose. Alerts keep running behind it.',
    arrival: 'Arrival',
    arrivalOffer: 'Remind me to pay',
    arrivalOfferHint:
      'When drive mode sees that you have parked in a paid zone, and before its paid hours start.',
  },
  shortcuts: {
    startDrive: 'Start drive',
    endDrive: 'End drive',
    parking: 'Parking',
    cards: 'Cards',
  },
  stillMoving: 'You are still moving, so drive mode stays on.',
  endQuestion: { title: 'End drive mode?', confirmLabel: 'End drive', cancelLabel: 'Keep driving' },
  bluetooth: {
    title: 'Start with your car',
    introduction:
      'Your phone can start drive mode when it connects to the car’s Bluetooth, and end it when you get out.',
    phone: 'Your phone',
    iphone: {
      name: 'iPhone',
      steps: [
        'In the Shortcuts app, open Automation and add a new one.',
        'Choose Bluetooth or CarPlay, your car, and Run Immediately.',
        'Add the Open URLs action, with the Start drive link below.',
        'Add a second automation for disconnecting, with the End drive link.',
      ],
    },
    samsung: {
      name: 'Samsung',
      steps: [
        'In Settings, open Modes and Routines and add a routine.',
        'Under If, choose Bluetooth device and your car.',
        'Under Then, choose Apps, this app and its Start drive action.',
        'Add a second routine for disconnecting, with the End drive action.',
      ],
    },
    android: {
      name: 'Android',
      steps: [
        'Install an automation app, such as MacroDroid or Tasker, and let it display over other apps.',
        'As the trigger, choose the connection to your car’s Bluetooth.',
        'As the action, open the Start drive link below.',
        'Add a second rule for disconnecting, with the End drive link.',
      ],
    },
    lockedPhone:
      'Drive mode starts once the app is on screen, so unlock the phone before you set off.',
    links: 'Links',
    copyLink: 'Copy or share the link: {{title}}',
    linksHint: 'Touch and hold the app’s icon for the same actions. A link never sends an SMS.',
  },
};
