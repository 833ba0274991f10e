import { PROMOTION_CATEGORY_NAMES } from '@guide/core/promotions';
import type { promotions as en } from '../en/promotions';

export const promotions: typeof en = {
  title: 'Akciók',
  categories: PROMOTION_CATEGORY_NAMES.hu,
  offerCount_one: '{{count}} ajánlat',
  offerCount_other: '{{count}} ajánlat',
  search: 'Akció vagy üzlet neve',
  filters: { preferred: 'Neked', all: 'Összes' },
  validTo: 'Utolsó nap: {{date}}',
  preferences: 'Kategóriák kiválasztása',
  optIn: 'Értesítést kérek',
  noMatch: 'Nincs ilyen akció',
  showAll: 'Minden kategória mutatása',
  empty: {
    title: 'Most nincs akció',
    message: 'Az ajánlatok itt jelennek meg, amint az üzletek közzéteszik őket.',
  },
};
