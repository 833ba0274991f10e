import * as shared from '@guide/design/texts/en';

export const club = {
  title: 'Discount card',
  introduction: 'We post the card to you and add it to your wallet. Show it before you pay.',
  empty: {
    title: 'No card to request yet',
    message: 'The club’s card, its benefits and the shops that accept it will appear here.',
  },
  partners: {
    title: 'Where you can use it',
    empty: 'No shop accepts this card yet.',
    more: 'Show more shops',
  },
  actions: {
    request: 'Request this card',
    requestAgain: 'Request a replacement',
    correct: 'Correct name or address',
    cancel: 'Cancel request',
    openWallet: 'Open my cards',
  },
  form: {
    title: 'Card request',
    signIn: 'As a member you can request the card by post.',
    name: 'Full name',
    address: shared.fields.postalAddress,
    addressHint: 'Enter the postcode, town, street and house number.',
    purpose: 'We post the card to this address. Until then you can correct or cancel the request.',
    submit: 'Send request',
    submitCorrection: 'Send correction',
  },
  statuses: {
    queued: {
      title: 'Waiting to send',
      message: 'Saved on this phone. It is sent as soon as there is a connection.',
    },
    cancelling: {
      title: 'Waiting to cancel',
      message: 'The request is cancelled as soon as there is a connection.',
    },
    requested: {
      title: 'We have your request',
      message: 'The card appears in your wallet as soon as it is posted.',
    },
    sent: {
      title: 'We have posted your card',
      message: 'You can already use it from your wallet.',
    },
    rejected: { title: 'Your request was rejected', message: 'Reason: {{reason}}' },
  },
  cancellation: {
    title: 'Cancel this request?',
    message: 'We delete the name and address that you entered.',
    keep: 'Keep request',
  },
  rejections: { content: 'Not saved: {{address}}', cancellation: 'The request was not cancelled' },
  history: { title: 'Earlier requests', sent: 'Sent', rejected: shared.statuses.rejected },
};
