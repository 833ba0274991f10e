import { ResponseSchemaError } from '@guide/core/api';
import { getRequestErrorKey } from '@guide/design/texts';
import { Alert, Button, Center, Group, Loader } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <Center p="xl" role="status" aria-label={t('loading')}>
      <Loader size="sm" />
    </Center>
  );
}

/** Renders the message for the problem code of `error`, or nothing when that is `null`. */
export function ErrorAlert({ error, onRetry }: { error: Error | null; onRetry?: () => unknown }) {
  const { t } = useTranslation();
  if (!error) return null;
  // A retry would parse the response with the same outdated schema.
  const needsReload = error instanceof ResponseSchemaError;
  return (
    <Alert color="danger" icon={<CircleAlert />}>
      <Group justify="space-between" gap="xs">
        {t(getRequestErrorKey(error))}
        {onRetry && (
          <Button
            variant="default"
            size="xs"
            onClick={() => (needsReload ? window.location.reload() : onRetry())}
          >
            {t(needsReload ? 'crash.reload' : 'actions.retry')}
          </Button>
        )}
      </Group>
    </Alert>
  );
}

interface QueryStateProps<TData> {
  query: UseQueryResult<TData>;
  children: (data: TData) => ReactNode;
}

/** Shows the loading or error state of `query` until it has data. */
export function QueryState<TData>({ query, children }: QueryStateProps<TData>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <ErrorAlert error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
