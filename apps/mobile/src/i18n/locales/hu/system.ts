import * as shared from '@guide/design/texts/hu';
import type { system as en } from '../en/system';

export const system: typeof en = {
  channels: {
    parking: 'Parkolási emlékeztetők',
    parkingStatus: 'Futó parkolás',
    road: 'Közúti figyelmeztetések',
    driveStatus: 'A vezetési mód állapota',
    promotion: shared.placeLabels.promotions,
    moderation: 'Döntések a beküldéseidről',
  },
  startupError: {
    title: 'Az alkalmazás nem indult el',
    message:
      'Semmit sem töröltünk. Nézd meg, van-e szabad tárhely a telefonodon, majd próbáld újra. Ha éppen parkolsz, a leállításhoz válaszolj STOP-pal a parkolási SMS-re.',
    retry: 'Újrapróbálom',
  },
};
