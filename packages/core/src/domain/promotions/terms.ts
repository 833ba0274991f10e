import type { Language } from '../../lib/text';
import type { PromotionCategory } from './promotion';

export const PROMOTION_CATEGORY_NAMES: Record<Language, Record<PromotionCategory, string>> = {
  en: {
    fashion: 'Fashion',
    groceries: 'Groceries',
    dining: 'Food and drink',
    health: 'Health and beauty',
    home: 'Home and garden',
    electronics: 'Electronics',
    sport: 'Sport',
    automotive: 'Cars',
    leisure: 'Leisure',
    services: 'Services',
  },
  hu: {
    fashion: 'Divat',
    groceries: 'Élelmiszer',
    dining: 'Vendéglátás',
    health: 'Egészség és szépség',
    home: 'Otthon és kert',
    electronics: 'Elektronika',
    sport: 'Sport',
    automotive: 'Autó',
    leisure: 'Szabadidő',
    services: 'Szolgáltatások',
  },
};
