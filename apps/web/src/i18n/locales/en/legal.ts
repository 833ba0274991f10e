export const legal = {
  operator: 'Operator and contact',
  privacy: {
    introduction:
      'The map, the alerts, parking and the card wallet work without an account. This page lists what the app and the website store, and where.',
    sections: [
      {
        heading: 'What stays on your device',
        items: [
          'Your position and your route. Alerts, nearby places and the parking zone are worked out on the phone. A position reaches us only as part of something that you submit.',
          'The routes that drive mode has learned. They are encrypted, and you can switch learning off or erase them in the drive settings.',
          'Where your car is parked, and your Home, Work and recent searches.',
          'While you are a guest: your cards, vehicles, parking history and settings.',
          'If your phone’s own backup is on, it saves a copy to your Google or Apple account. On Android that is your cards and their photos, and on an iPhone the app’s stored data, with the above. We cannot read or delete that copy. Deleted data leaves it with the next backup.',
        ],
      },
      {
        heading: 'What we store about members',
        items: [
          'Your e-mail address, display name, language and role, the times of your sessions, and the reason of any suspension.',
          'Your road reports and votes, with their place, time and note.',
          'A flag for the moderators, if you send unusually many reports or “Gone” votes, or one of your reports is held back. It is deleted 30 days after its last change.',
          'Your cards and their photos, encrypted.',
          'Your vehicles’ plates, and your parking history with zone, times and cost.',
          'Your notification preferences, and the push token of each signed-in phone.',
          'The name and postal address in a discount card request.',
          'The places, events, shop listings, promotions, photos and corrections that you submit, and the moderators’ decisions. Photos lose their location and camera data on upload.',
        ],
      },
      {
        heading: 'Who sees it',
        items: [
          'Road reports are public, and stay in the map’s history. Only moderators see who sent one, who voted on it, and the notes of police and authority checks.',
          'Other submissions become public when a moderator approves them.',
          'Our mail provider delivers sign-in codes. Expo, Apple and Google deliver push notifications.',
          'The map provider, which is Apple or Google in the app, learns which area you view. A parking SMS goes from your phone through your carrier to the parking operator.',
          'There are no advertising or analytics trackers. Promotions arrive only in the categories that you switch on.',
        ],
      },
      {
        heading: 'Cookies and logs',
        items: [
          'The website sets one cookie when you sign in. It lasts 30 days. Your browser also remembers your language and theme.',
          'To limit abuse, we keep keyed hashes of e-mail and IP addresses for about a day. The application’s logs hold no addresses, codes, plates or card numbers.',
          'When something fails in the app, it sends us its version, the type of phone (Android or iPhone) and a technical description of the error. The report has no position, names or numbers of yours, and no link to you. We delete it 30 days after the error last occurred.',
        ],
      },
      {
        heading: 'Export and deletion',
        items: [
          'On the Account page, here or in the app, you can download your data, correct your profile and delete your account.',
          'Deletion takes effect at once. Your road reports and your votes on past events stay, without notes and with no link to you. Approved places stay on the map.',
          'For 7 days after a deletion, those reports and votes share a random key, so that a moderator can undo abuse in one step. The key is linked to no name, address or account, and is then erased.',
          'So that a new account does not reset the limits, we keep a keyed hash of the e-mail address with rounded times: of reports and “Gone” votes for about a day, and of reports that a moderator removed for about 30 days. It holds no place or text.',
          'We keep a hash of the account’s random id. Each phone that you used checks for it, also after you sign out, and erases its copy of your data. Our logs have the hash too, so that we can delete the account again if we restore a backup.',
          'After a suspension we keep a keyed hash of the e-mail address for a year, also if the account is deleted. It serves only to apply the suspension to a new account.',
          'You can complain to the Hungarian data protection authority, NAIH.',
        ],
      },
    ],
  },
  terms: {
    introduction:
      'The service is an aid for drivers, built on community reports and open data. Any of it can be missing, wrong or out of date.',
    sections: [
      {
        heading: 'Driving',
        items: [
          'Road signs and traffic rules always come first. No alert does not mean that the road is clear.',
          'Do not hold your phone while driving.',
          'Camera warnings are illegal in some countries. Check the local law before you use the app abroad.',
        ],
      },
      {
        heading: 'Parking',
        items: [
          'The app prepares the SMS. Your carrier and the parking operator charge for it, and only the operator’s reply proves payment.',
          'Check the zone code and the tariff on the sign. Costs in the app are estimates.',
          'You are responsible for stopping your parking.',
        ],
      },
      {
        heading: 'What you submit',
        items: [
          'Report only what you believe to be true, at most 10 times an hour.',
          'Limits, votes and suspensions count per mailbox, whichever alias of its address you sign in with.',
          'If moderators keep removing your reports, your new ones wait for a moderator, for up to 30 days.',
          'Leave out other people’s personal data, and upload only photos that you have the right to use.',
          'You allow us to show your submissions to other users, also after you delete your account.',
          'Moderators can reject or remove content and suspend an account. They always give a reason.',
        ],
      },
      {
        heading: 'Shops and map data',
        items: [
          'Each shop is responsible for its own discounts and promotions.',
          'Map data is © OpenStreetMap contributors, under the Open Database License.',
        ],
      },
    ],
  },
};
