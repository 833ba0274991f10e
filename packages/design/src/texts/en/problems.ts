import type { ProblemCode } from '@guide/core/api';

export const errors = {
  network: 'The server cannot be reached. Check your connection and try again.',
  unknown: 'That did not work. Please try again.',
};

export const problems: Record<ProblemCode, string> = {
  'account-suspended': 'Your account is suspended.',
  'advertising-not-allowed': 'By law, a tobacco shop cannot have photos, discounts or promotions.',
  'already-decided': 'A moderator has already decided on this, so it can no longer be changed.',
  'already-ended': 'Its end has passed. Choose a later date.',
  'already-owner': 'You already manage this shop.',
  'app-update-required': 'Update the app to do this.',
  'body-too-large': 'This is too large to send.',
  'card-number-in-use': 'Another member already has this card number.',
  'card-request-open': 'Your earlier card request is still open.',
  'cross-origin-request': 'Open the website at its own address and try again.',
  'database-unavailable': 'The service is unavailable right now. Try again in a minute.',
  'dataset-not-loaded': 'The server has no map data yet.',
  'event-not-active': 'This event is not active, so it takes no votes.',
  forbidden: 'Your account is not allowed to do this.',
  'id-in-use': errors.unknown,
  'internal-error': errors.unknown,
  'invalid-code': 'This code is wrong or has expired. Check it, or request a new one.',
  'invalid-image': 'One of the photos cannot be used. Replace it.',
  'invalid-period': 'The start or the end of the event is not valid.',
  'invalid-refresh-token': 'Your session has ended. Sign in again.',
  'invalid-request': 'The server did not accept this. Check it and send it again.',
  'item-changed': 'This changed while you were reading it. Check it again before you decide.',
  'mail-unavailable':
    'We could not send the e-mail. Check the address, or try again in a few minutes.',
  'member-is-moderator': 'A moderator cannot be suspended.',
  'not-fixed-camera': 'This event is not an active fixed camera.',
  'not-found': 'This is no longer available.',
  'not-owner': 'You no longer manage this shop.',
  'outside-coverage': 'This spot is outside the area that we cover.',
  'photo-limit-reached': 'You have uploaded too many photos. Try again in a few days.',
  'rate-limited': 'Too many attempts. Try again later.',
  'record-changed':
    'Someone changed this meanwhile. The form now has their changes too. Check it and save again.',
  'report-limit-reached': 'You can send 10 reports an hour. Try again later.',
  'server-busy': 'The service is busy right now. Try again in a minute.',
  'submission-limit-reached':
    'Too many of your submissions are pending. Send this again once some are decided.',
  unauthorized: 'Sign in to continue.',
  unknown: errors.unknown,
  'unknown-card-program': 'One of the selected cards no longer exists. Check them and try again.',
  'unknown-photo': 'One of the photos is no longer available. Add it again.',
  'zone-code-in-use': 'Another zone already has this code. Add the area to that zone instead.',
  'vehicle-limit': 'You cannot save more vehicles. Delete one first.',
  'vote-limit-reached': 'You can send 10 “Gone” votes an hour. Try again later.',
  'wallet-full':
    'Your cloud storage is full, so some cards or photos are on this phone only. Delete what you no longer need.',
};

/** Replaces those of `problems` that address the author of a submission. */
export const moderatorProblems = {
  'already-decided': 'Someone has already decided or withdrawn this. The list is now up to date.',
  'already-ended': 'This has already ended, so it can only be rejected.',
  'already-owner': 'This member already owns the place.',
  'invalid-image': 'Choose a JPEG, PNG or WebP picture of at most 5 MB and 40 megapixels.',
  'not-owner': 'The author no longer owns this place, so this can only be rejected.',
} satisfies Partial<typeof problems>;
