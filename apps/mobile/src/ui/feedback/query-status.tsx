import { NetworkError } from '@guide/core/api';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../layout/section';
import { Banner } from './banner';
import { getErrorMessageKey } from './error-message';
import { EmptyState, LoadingState } from './states';

interface QueryStatusProps {
  queries: UseQueryResult[];
  /** Whether the screen has content, including cached or queued items. */
  hasContent?: boolean;
  /** Replaces the default: whether any of `queries` is pending. */
  isLoading?: boolean;
  emptyState?: ReactNode;
}

/** Renders the error, loading or empty state without content, and a stale-data banner with it. */
export function QueryStatus({
  queries,
  hasContent = false,
  isLoading = queries.some(({ isPending }) => isPending),
  emptyState,
}: QueryStatusProps) {
  const { t } = useTranslation();
  const error = queries.find(({ isError }) => isError)?.error;
  if (!error) return !hasContent && (isLoading ? <LoadingState /> : emptyState);

  const retryAction = {
    label: t('actions.retry'),
    onPress: () => queries.forEach((query) => void query.refetch()),
  };
  if (hasContent) {
    return (
      <Section>
        <Banner icon={CloudOff} message={t('states.outdated')} action={retryAction} />
      </Section>
    );
  }

  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={t(isOffline ? 'states.offline' : 'states.failed')}
      message={t(getErrorMessageKey(error))}
      action={retryAction}
    />
  );
}
