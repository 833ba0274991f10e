import * as shared from '@guide/design/texts/hu';
import type { common as en } from '../en/common';

export const common: typeof en = {
  appName: shared.product.name,
  appSummary: shared.product.summary,
  navigation: {
    ...shared.navigation,
    backOffice: 'Moderálás',
    privacy: 'Adatvédelem',
  },
  colorSchemes: { light: 'Világos téma', dark: 'Sötét téma' },
  actions: shared.actions,
  loading: shared.labels.loading,
  timeZone: 'Magyar idő szerint.',
  validation: { tooLong: shared.labels.tooLong, dateTime: 'Add meg a teljes dátumot és az időt.' },
  errors: {
    ...shared.errors,
    responseSchema: 'Ez az oldal elavult. Töltsd újra, hogy mindent láss.',
  },
  problems: { ...shared.problems },
  discard: { title: 'Elhagyod az oldalt?', message: 'Amit beírtál, elvész.', confirm: 'Elhagyom' },
  map: {
    attribution: shared.labels.attribution,
    sample: shared.labels.sampleData,
    unavailable: 'Ez a böngésző nem tudja megjeleníteni a térképet.',
    searchSettlement: 'Település keresése',
    noSettlement: 'Nincs ilyen nevű település.',
    zoomIn: 'Nagyítás',
    zoomOut: 'Kicsinyítés',
  },
  notFound: {
    title: 'Az oldal nem található',
    message: 'Ellenőrizd a címet, vagy indulj a térképről.',
    openMap: shared.navigation.openMap,
  },
  crash: { title: 'Ezt az oldalt nem sikerült megjeleníteni', reload: 'Újratöltés' },
};
