import * as shared from '@guide/design/texts/en';

export const common = {
  tabs: {
    map: shared.navigation.map,
    parking: 'Parking',
    cards: 'Cards',
    discover: 'Discover',
    account: shared.navigation.account,
  },
  actions: {
    ...shared.actions,
    turnOnLocation: 'Turn on Location',
    allowLocation: 'Allow location',
    back: 'Back',
    clear: 'Clear',
    done: 'Done',
    openSettings: 'Open settings',
    undo: 'Undo',
  },
  states: {
    loading: shared.labels.loading,
    offline: 'No connection',
    failed: 'Something went wrong',
    outdated: 'Could not refresh. This may be out of date.',
  },
  problems: shared.problems,
  errors: {
    ...shared.errors,
    responseSchema: 'The app could not read the server’s answer. Update the app and try again.',
    storageFull: 'The phone’s storage is full. Free up some space and try again.',
    screen: 'This screen could not be shown. Your cards and your parking are safe.',
  },
  validation: {
    required: 'Fill in this field.',
    tooShort: 'This is too short.',
    tooLong: shared.labels.tooLong,
    invalid: 'Check this value.',
  },
  discard: {
    ...shared.discard,
    message: 'What you entered has not been saved.',
    cancel: 'Keep editing',
  },
  dateTime: {
    choose: 'Choose',
    day: 'Day',
    hour: 'Hour',
    minute: 'Minute',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    invalidTime: 'Enter a time between 00:00 and 23:59.',
    tooEarly: 'Choose a time after {{limit}}.',
  },
  photo: {
    take: 'Take photo',
    choose: 'Choose photo',
    denied: 'Allow the camera first.',
  },
  map: {
    attribution: shared.labels.attribution,
    unavailable: 'The map is not available.',
    pickerHint: 'Drag or tap the map to move the pin.',
    useMyPosition: 'Use my position',
  },
  notFound: {
    title: 'Not found',
    message: 'This link leads nowhere',
    openMap: shared.navigation.openMap,
  },
};
