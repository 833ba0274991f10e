export const notifications = {
  title: 'Notification preferences',
  denied: {
    title: 'Notifications are turned off',
    message: 'Without them we cannot tell you when parking ends, or about promotions.',
  },
  undetermined: {
    message: 'This phone needs your permission to show notifications.',
    action: 'Allow notifications',
  },
  road: {
    title: 'Road alerts',
    hint: 'Drive mode warns you about these. The map shows every type.',
  },
  promotionHint:
    'You hear about new promotions only in the categories that you turn on. We send no other advertising.',
  promotionGuestHint:
    'Sign in to hear about new promotions in the categories that you choose. We send no other advertising.',
  unsent: 'Saved on this phone. Promotion notifications change once there is a connection.',
};
