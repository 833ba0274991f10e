export const product = {
  name: 'Traffic Guide',
  summary:
    'Speaks up before speed cameras and accidents, even behind Waze, and helps you pay for parking by SMS. No ads, no account needed, and it works offline.',
};

export const actions = {
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  retry: 'Retry',
  save: 'Save',
  signIn: 'Sign in',
};

export const discard = {
  title: 'Discard your changes?',
  confirm: 'Discard',
};

export const navigation = {
  map: 'Map',
  account: 'Account',
  terms: 'Terms of use',
  openMap: 'Open the map',
};

export const labels = {
  loading: 'Loading',
  tooLong: 'This is too long.',
  attribution: '© OpenStreetMap contributors',
  sampleData: 'Sample data',
  chooseFile: 'Choose a file',
  perHour: '{{price}}/h',
};

export const fields = {
  name: 'Name',
  category: 'Category',
  location: 'Location',
  address: 'Address',
  phone: 'Phone',
  website: 'Website',
  email: 'E-mail',
  hours: 'Opening hours',
  discount: 'Discount',
  acceptedCards: 'Accepted cards',
  tariff: 'Tariff',
  note: 'Note',
  optionalNote: 'Note (optional)',
  cardNumber: 'Card number',
  postalAddress: 'Postal address',
};

export const zones = {
  title: 'Parking zones',
  code: 'Zone code',
  city: 'City',
  smsNumber: 'SMS number',
  paidPeriods: 'Paid hours',
};
