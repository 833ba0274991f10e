import { Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Page } from './page';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('notFound.title')}>
      <Text>{t('notFound.message')}</Text>
      <Group>
        <Button component={Link} to="/">
          {t('notFound.openMap')}
        </Button>
      </Group>
    </Page>
  );
}

/** Also shown when a lazily loaded page is missing after a deployment, which a reload corrects. */
export function CrashPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('crash.title')}>
      <Group>
        <Button onClick={() => window.location.reload()}>{t('crash.reload')}</Button>
      </Group>
    </Page>
  );
}
