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

/** Also rendered when a deployment has removed a lazily loaded chunk, which a reload corrects. */
export function RouteErrorPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('crash.title')}>
      <Group>
        <Button onClick={() => window.location.reload()}>{t('crash.reload')}</Button>
      </Group>
    </Page>
  );
}
