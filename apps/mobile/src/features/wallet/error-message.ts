import { CARD_LIMITS, CardImportError } from '@guide/core/cards';
import type { TFunction } from 'i18next';
import { CardLimitError } from './service/write-card-edit';

/** Returns the text for an error that the user can correct. */
export function getWalletErrorMessage(t: TFunction<'wallet'>, error: unknown): string | undefined {
  if (error instanceof CardLimitError)
    return t('errors.walletFull', { limit: CARD_LIMITS.maxCardCount });
  if (!(error instanceof CardImportError)) return undefined;
  return t(`importErrors.${error.code}`, {
    limit: CARD_LIMITS.maxCardCount,
    rowNumber: error.rowNumber,
    columnName: error.columnName,
    archiveMegabytes: CARD_LIMITS.maxArchiveBytes / 2 ** 20,
    csvMegabytes: CARD_LIMITS.maxCsvBytes / 2 ** 20,
  });
}
