import * as shared from '@guide/design/texts/hu';
import type { promotions as en } from '../en/promotions';

export const promotions: typeof en = {
  title: shared.placeLabels.promotions,
  categories: shared.promotionCategories,
  offerCount_one: 'Most {{count}} érvényes',
  offerCount_other: 'Most {{count}} érvényes',
  search: 'Akció vagy üzlet neve',
  filters: { preferred: 'Neked', all: 'Összes' },
  preferences: 'Kategóriák kiválasztása',
  noCategories: {
    title: 'Mi érdekel?',
    message: 'Válassz kategóriákat: itt látod majd az akcióikat, és szólunk az újakról.',
  },
  noMatch: 'Nincs ilyen akció',
  showAll: 'Összes akció mutatása',
  empty: {
    title: 'Most nincs akció',
    message: 'Az akciók itt jelennek meg, amint az üzletek közzéteszik őket.',
  },
};
