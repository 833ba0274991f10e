import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorState, LoadingState, Section } from '../../../ui';

interface QueryStatusProps {
  queries: UseQueryResult[];
  /** Whether the screen has anything to show, cached or queued items included. */
  hasContent: boolean;
  emptyState: ReactNode;
}

/** Fills an empty screen with its loading, error or empty state, and marks content as outdated. */
export function QueryStatus({ queries, hasContent, emptyState }: QueryStatusProps) {
  const { t } = useTranslation(['submissions', 'common']);
  const error = queries.find(({ isError }) => isError)?.error;
  const refetchQueries = () => queries.forEach((query) => void query.refetch());

  if (!hasContent) {
    if (error) return <ErrorState error={error} onRetry={refetchQueries} />;
    return queries.some(({ isPending }) => isPending) ? <LoadingState /> : emptyState;
  }
  if (!error) return null;
  return (
    <Section>
      <Banner
        icon={CloudOff}
        message={t('outdated')}
        action={{ label: t('common:actions.retry'), onPress: refetchQueries }}
      />
    </Section>
  );
}
