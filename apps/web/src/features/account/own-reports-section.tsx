import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { Anchor, Box, Group, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api';
import { useFormatter } from '../../i18n/use-language';
import { CategoryIcon, QueryState, SectionHeading } from '../../ui';

export function OwnReportsSection() {
  const { t } = useTranslation(['account', 'roadEvents']);
  const { formatDateTime } = useFormatter();
  const query = useQuery({
    queryKey: ['own-road-events'],
    queryFn: () => api.request(roadEventRoutes.listOwnEvents, {}),
  });

  return (
    <Stack component="section" gap="sm" mt="md">
      <SectionHeading>{t('reports.title')}</SectionHeading>
      {query.data?.events.length === 0 && <Text c="dimmed">{t('reports.empty')}</Text>}
      <QueryState query={query}>
        {({ events }) =>
          events.map(({ id, type, street, status, validFrom, removalReason }) => {
            const title = [t(`roadEvents:types.${type}`), street].filter(Boolean).join(', ');
            return (
              <Group
                key={id}
                gap="sm"
                pb="sm"
                wrap="nowrap"
                style={{ borderBottom: 'var(--hairline)' }}
              >
                <CategoryIcon kind={`event:${type}`} isStale={status !== 'active'} />
                <Box miw={0}>
                  {status === 'removed' ? (
                    <Text fw={500}>{title}</Text>
                  ) : (
                    <Anchor component={Link} to={`/road-events/${id}`} fw={500}>
                      {title}
                    </Anchor>
                  )}
                  <Text size="sm" c="dimmed">
                    {formatDateTime(Date.parse(validFrom))}
                  </Text>
                  {removalReason && (
                    <Text size="sm" c="danger">
                      {t('reports.removed', { reason: removalReason })}
                    </Text>
                  )}
                </Box>
              </Group>
            );
          })
        }
      </QueryState>
    </Stack>
  );
}
