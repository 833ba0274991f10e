import { cardRequestRoutes } from '@guide/core/contracts/club';
import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { Badge, NavLink as MantineNavLink } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Menu, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import classes from './back-office.module.css';
import { useUnusualActivity } from './contributors/unusual-activity';
import { QUEUE_QUERY_OPTIONS } from './queue/queue-query-options';
import { SECTIONS } from './sections';
import { useRouteQuery } from './shared';
import { useStaleSourceNames } from './sources-page';

function renderCount(count = 0) {
  return count > 0 && <Badge variant="filled">{count}</Badge>;
}

/** A sidebar, which collapses into a menu in a narrow viewport. */
export function SectionNavigation() {
  const { t } = useTranslation('backOffice');
  const [isExpanded, { toggle, close }] = useDisclosure();
  const queue = useRouteQuery(moderationRoutes.listQueue, { query: {} }, QUEUE_QUERY_OPTIONS).data;
  const openCounts: Record<string, number | undefined> = {
    queue: (queue?.totalCount ?? 0) + (useUnusualActivity()?.totalCount ?? 0),
    cardRequests: useRouteQuery(cardRequestRoutes.listRequests, { query: {} }).data?.totalCount,
    sources: useStaleSourceNames().length,
  };
  const totalCount = Object.values(openCounts).reduce((sum = 0, count = 0) => sum + count);
  return (
    <nav aria-label={t('title')} className={classes.navigation}>
      <MantineNavLink
        component="button"
        hiddenFrom="md"
        aria-expanded={isExpanded}
        label={t('menu')}
        leftSection={isExpanded ? <X size={18} /> : <Menu size={18} />}
        rightSection={!isExpanded && renderCount(totalCount)}
        onClick={toggle}
      />
      <div className={classes.sectionLinks} data-expanded={isExpanded}>
        {SECTIONS.map(({ name, path, Icon }) => (
          <MantineNavLink
            key={name}
            component={NavLink}
            end
            to={`/back-office${path}`}
            label={t(`${name}.title`)}
            leftSection={<Icon size={18} />}
            rightSection={renderCount(openCounts[name])}
            onClick={close}
          />
        ))}
      </div>
    </nav>
  );
}
