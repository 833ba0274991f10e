import type { ProgressListener } from '@guide/core/async';
import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ProgressBar, Screen, Section, Text, useAsyncAction } from '../../ui';
import { useWalletService } from './context';
import { getWalletErrorMessage } from './error-message';
import { useWalletCards } from './hooks/use-wallet-cards';
import type { CardImportResult } from './service/card-transfer';

/** These lose something that the user may need at a till. The others lose only organization or looks. */
const SEVERE_WARNING_TYPES: CardImportResult['warnings'][number]['type'][] = [
  'numberOnly',
  'skippedPhotos',
  'truncatedNote',
];

/** `percent` is `null` until the tracked operation reports progress, and after it has settled. */
function useProgress() {
  const [percent, setPercent] = useState<number | null>(null);
  const trackProgress = <TResult,>(
    runOperation: (onProgress: ProgressListener) => Promise<TResult>,
  ) =>
    runOperation((progress) => setPercent(Math.floor(progress * 100))).finally(() =>
      setPercent(null),
    );
  return [percent, trackProgress] as const;
}

export function CardTransferScreen() {
  const { t } = useTranslation('wallet');
  const wallet = useWalletService();
  const hasCards = useWalletCards().length > 0;
  const [outcome, setOutcome] = useState<{
    result?: CardImportResult | null;
    errorMessage?: string;
  }>({});

  const [importPercent, trackImport] = useProgress();
  const [exportPercent, trackExport] = useProgress();
  const [missingPhotoCardNames, setMissingPhotoCardNames] = useState<string[]>([]);
  const exportAction = useAsyncAction(async () =>
    setMissingPhotoCardNames((await trackExport(wallet.exportCards)).missingPhotoCardNames),
  );
  const importAction = useAsyncAction(async () => {
    setOutcome({});
    try {
      setOutcome({ result: await trackImport(wallet.importCards) });
    } catch (error) {
      const errorMessage = getWalletErrorMessage(t, error);
      if (errorMessage === undefined) throw error;
      setOutcome({ errorMessage });
    }
  });

  return (
    <Screen title={t('transfer.title')}>
      <Section title={t('transfer.importHeading')}>
        <Text color="textMuted">{t('transfer.importHint')}</Text>
        <Button
          icon={FileDown}
          label={t('transfer.import')}
          isLoading={importAction.isRunning}
          onPress={importAction.run}
        />
        {importPercent !== null && (
          <ProgressBar label={t('transfer.importHeading')} percent={importPercent} />
        )}
        {outcome.result && <ImportSummary result={outcome.result} />}
        {outcome.errorMessage !== undefined && (
          <Banner tone="danger" title={t('transfer.failed')} message={outcome.errorMessage} />
        )}
      </Section>
      <Section title={t('transfer.exportHeading')}>
        <Text color="textMuted">{t('transfer.exportHint')}</Text>
        <Button
          variant="secondary"
          icon={Share}
          label={t('transfer.export')}
          isDisabled={!hasCards}
          isLoading={exportAction.isRunning}
          onPress={exportAction.run}
        />
        {exportPercent !== null && (
          <ProgressBar label={t('transfer.exportHeading')} percent={exportPercent} />
        )}
        {missingPhotoCardNames.length > 0 && (
          <Banner
            tone="warning"
            message={t('transfer.missingPhotos', { names: missingPhotoCardNames.join(', ') })}
          />
        )}
      </Section>
    </Screen>
  );
}

function ImportSummary({ result }: { result: CardImportResult }) {
  const { t } = useTranslation('wallet');
  const { addedCount, duplicateCount, warnings } = result;
  return (
    <>
      <Banner
        tone={addedCount > 0 ? 'success' : 'neutral'}
        title={
          addedCount > 0 ? t('transfer.added', { count: addedCount }) : t('transfer.nothingNew')
        }
        message={duplicateCount > 0 ? t('transfer.duplicates', { count: duplicateCount }) : ''}
        action={{ label: t('card.showAll'), onPress: () => router.dismissTo('/cards') }}
      />
      {warnings.map(({ type, cardNames }) => {
        const message = t(`transfer.${type}`, { names: cardNames.join(', ') });
        return SEVERE_WARNING_TYPES.includes(type) ? (
          <Banner key={type} tone="warning" message={message} />
        ) : (
          <Text key={type} variant="caption" color="textMuted">
            {message}
          </Text>
        );
      })}
    </>
  );
}
