import type { notifications as en } from '../en/notifications';

export const notifications: typeof en = {
  title: 'Értesítési beállítások',
  denied: {
    title: 'Az értesítések ki vannak kapcsolva',
    message: 'Így a parkolás végéről és az akciókról sem tudunk szólni.',
  },
  undetermined: {
    message: 'Értesítést csak akkor tudunk küldeni, ha engedélyezed.',
    action: 'Értesítések engedélyezése',
  },
  road: {
    title: 'Közúti figyelmeztetések',
    hint: 'Vezetés közben ezekre figyelmeztetünk. A térképen minden típus látszik.',
  },
  promotionHint: 'Csak a bekapcsolt kategóriák új akcióiról szólunk. Más reklámot nem küldünk.',
  promotionGuestHint:
    'Lépj be, és szólunk a kedvenc kategóriáid új akcióiról. Más reklámot nem küldünk.',
  unsent: 'Elmentettük a telefonodra. Az akcióknál akkor lép életbe, amikor lesz kapcsolat.',
};
