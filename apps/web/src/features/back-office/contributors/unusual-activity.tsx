import { contributorRoutes } from '@guide/core/contracts/contributors';
import { MINUTE_MS } from '@guide/core/time';
import { Accordion, Badge } from '@mantine/core';
import { ShieldAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useRouteQuery } from '../shared';
import { ContributorTable } from './contributor-table';

export function useUnusualActivity() {
  return useRouteQuery(contributorRoutes.listUnusualActivity, {}, { refetchInterval: MINUTE_MS })
    .data;
}

/** The queue's list of flagged contributors. It is collapsed, so that the items below stay in view. */
export function UnusualActivity() {
  const { t } = useTranslation('backOffice');
  const list = useUnusualActivity();
  if (!list?.totalCount) return null;
  return (
    <Accordion
      styles={{ item: { border: 0 }, content: { padding: 'var(--mantine-spacing-sm) 0' } }}
    >
      <Accordion.Item value="contributors">
        <Accordion.Control
          icon={<ShieldAlert size={20} />}
          bg="var(--mantine-color-warning-light)"
          bdrs="md"
        >
          <b>{t('contributors.unusualActivity')}</b>{' '}
          <Badge component="span" variant="filled" color="warning" ml="xs">
            {list.totalCount}
          </Badge>
        </Accordion.Control>
        <Accordion.Panel>
          <ContributorTable {...list} />
        </Accordion.Panel>
      </Accordion.Item>
    </Accordion>
  );
}
