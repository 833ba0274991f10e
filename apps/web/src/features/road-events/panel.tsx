import { Button, Group } from '@mantine/core';
import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { SiteFooter, usePageTitle } from '../../ui';
import classes from './road-events.module.css';

interface PanelProps {
  /** The document title. */
  title: string;
  /** Rendered in a sticky footer. */
  mainAction?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, mainAction, children }: PanelProps) {
  usePageTitle(title);
  return (
    <div className={classes.panel}>
      {children}
      <SiteFooter />
      {mainAction && <div className={classes.mainAction}>{mainAction}</div>}
    </div>
  );
}

export function BackLink() {
  const { t } = useTranslation('roadEvents');
  return (
    <Group px="xs" pt="xs">
      <Button
        component={Link}
        to="/"
        variant="subtle"
        px="xs"
        leftSection={<ArrowLeft size={18} />}
      >
        {t('backToList')}
      </Button>
    </Group>
  );
}
