export const system = {
  channels: {
    parking: 'Parking reminders',
    road: 'Road alerts',
    promotion: 'Promotions',
    moderation: 'Your submissions',
  },
};
