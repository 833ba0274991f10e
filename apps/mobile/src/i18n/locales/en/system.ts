import * as shared from '@guide/design/texts/en';

export const system = {
  channels: {
    parking: 'Parking reminders',
    parkingStatus: 'Active parking',
    road: 'Road alerts',
    driveStatus: 'Drive mode status',
    promotion: shared.placeLabels.promotions,
    moderation: 'Your submissions',
  },
  startupError: {
    title: 'The app could not start',
    message:
      'Nothing was deleted. Check that your phone has free storage, then try again. If you are parked, you can stop by replying STOP in your messaging app.',
    retry: 'Try again',
  },
};
