import type { system as en } from '../en/system';

export const system: typeof en = {
  channels: {
    parking: 'Parkolási emlékeztetők',
    road: 'Útfigyelmeztetések',
    promotion: 'Akciók',
    moderation: 'Beküldéseid',
  },
};
