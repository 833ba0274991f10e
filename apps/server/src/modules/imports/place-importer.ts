import { createImporter } from '../../infrastructure/importer';
import { placeImportTarget } from '../places';
import { republishPromotions } from '../promotions';

/** A promotion is public only while its place is live and may advertise. */
export const placeImporter = createImporter({
  ...placeImportTarget,
  afterWrite: republishPromotions,
});
