import * as shared from '@guide/design/texts/en';

export const business = {
  title: 'My business',
  signIn: 'As a member you can list your shop and manage its details and promotions.',
  sections: {
    shops: shared.placeLabels.shops,
    unpublished: 'Not published',
    formerShops: 'Former shops',
    anotherShop: 'Another shop',
  },
  empty: {
    title: 'Put your shop on the map',
    message:
      'Show your hours, photos and discounts, and announce promotions. Your shop may be listed already: look for it first.',
  },
  tobaccoRule:
    'Tobacco advertising is banned by law, so a tobacco shop is listed without photos, discounts, cards or promotions.',
  shop: {
    title: 'Manage shop',
    live: shared.statuses.live,
    changes: 'Unpublished changes',
    notOwned: 'You do not manage this shop',
    transferred: 'Managed by someone else',
    transferredHint:
      'We approved another member’s claim, so your promotions are hidden. If this is a mistake, tap to claim it back.',
    removedHint:
      'Customers cannot see this shop. It can be edited again if a moderator restores it.',
  },
  listing: {
    create: 'Add a new shop',
    createTitle: shared.submissionTypes.listing,
    createHint:
      'Only the name and the address are required. The shop appears once a moderator approves it.',
    previewTitle: 'As customers will see it',
    editTitle: 'Edit details',
    editHint: 'Customers see the current details until a moderator approves your changes.',
    address: shared.fields.address,
  },
  contacts: {
    title: 'Contacts',
    phone: { label: shared.fields.phone, invalid: 'Enter a number such as +36 1 234 5678.' },
    website: { label: shared.fields.website, invalid: 'Enter an address such as www.example.com.' },
    email: { label: shared.fields.email, invalid: 'Enter an address such as shop@example.com.' },
  },
  hours: {
    title: shared.fields.hours,
    editDays: 'Set hours by day',
    dayHint: 'Tap a day to change its hours.',
    editText: 'Write as text',
    clear: 'Clear hours',
    cleared: 'Opening hours cleared.',
    text: 'Hours in your own words',
    textHint:
      'For seasonal or irregular hours. With free text, the shop is not listed under “Open now”.',
    days: 'Days',
    publicHolidays: 'Public holidays',
    unknown: 'Not stated',
    modes: { open: 'Open', wholeDay: '24 hours', closed: 'Closed' },
    startTime: 'Opens',
    endTime: 'Closes',
    addPeriod: 'Add hours after a break',
    ambiguous: 'Which hours do you mean?',
    overnight: '{{startTime}} until {{endTime}} the next day',
    removePeriod: 'Remove these hours',
    invalid: 'Enter two different times, such as 8:30 and 17:00.',
  },
  photos: {
    title: 'Photos',
    hint: 'Up to {{maxCount}} photos. The first one is the cover.',
    photo: 'Photo {{number}}',
    cover: 'Cover',
    makeCover: 'Make photo {{number}} the cover',
    remove: 'Remove photo {{number}}',
  },
  percent: { label: 'Discount in % (optional)', invalid: 'Enter a number above 0 and up to 100.' },
  discount: {
    title: 'Standing discount',
    terms: 'Discount terms (optional)',
    termsHint: 'Who gets it, and on what.',
    tooManyCards: 'Too many cards are selected. Turn some of them off.',
  },
  claim: {
    find: 'Find your shop',
    notListed: 'If your shop is not listed yet, add it.',
    prompt: 'Is this your business?',
    title: 'Claim this shop',
    evidenceTitle: 'Proof of ownership',
    introduction: 'Once a moderator has checked that it is yours, you can edit this listing.',
    hasOwner: 'Someone already manages this listing. If your claim is approved, you take it over.',
    evidence: 'How can we check that it is yours?',
    evidenceHint:
      'For example your role, the tax number and a phone number of the shop. Only moderators see this.',
  },
  promotion: {
    title: shared.submissionTypes.promotion,
    create: 'New promotion',
    empty:
      'Nothing is running. A promotion appears in the feed and on your page, and notifies the customers who follow its category.',
    headline: 'Title',
    headlineHint: 'Customers see this in the notification.',
    categoryHint: 'Only customers who follow this category are notified.',
    categoryRequired: 'Choose a category.',
    validTo: 'Last day',
    validToRequired: 'Choose today or a later day.',
    terms: 'Details and terms (optional)',
    recipientCount_one: 'Sent to {{count}} member',
    recipientCount_other: 'Sent to {{count}} members',
    noRecipients: 'No member was notified. It is in the feed and on your page.',
    end: 'End promotion',
    endQuestion: 'End this promotion now?',
    endMessage: '“{{title}}” disappears from the feed and from your page.',
  },
};
