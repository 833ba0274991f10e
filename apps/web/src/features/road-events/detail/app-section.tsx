import { Button, Group, Image, Stack, Text, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Download, Smartphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { websiteSettingsQuery } from '../../../api';
import classes from '../road-events.module.css';

/** The `scheme` of the app's configuration. */
const APP_URL_SCHEME = 'trafficguide';
const STORE_SETTING_NAMES = ['playStoreUrl', 'appStoreUrl'] as const;

/** Introduces the app to the recipient of a link. `path` is the app's route for this page. */
export function AppSection({ path }: { path: string }) {
  const { t } = useTranslation(['roadEvents', 'common']);
  const settings = useQuery(websiteSettingsQuery).data;
  return (
    <Stack component="section" gap="xs" className={classes.appSection}>
      <Group wrap="nowrap" gap="sm">
        <Image src="/assets/app-icon.png" alt="" w={48} h={48} radius={11} />
        <Title order={2} fz="md" lh={1.3}>
          {t('detail.appTitle')}
        </Title>
      </Group>
      <Text size="sm">{t('common:appSummary')}</Text>
      {STORE_SETTING_NAMES.map(
        (name) =>
          settings?.[name] && (
            <Button
              key={name}
              component="a"
              href={settings[name]}
              leftSection={<Download size={18} />}
            >
              {t(`detail.${name}`)}
            </Button>
          ),
      )}
      <Button
        component="a"
        href={`${APP_URL_SCHEME}:/${path}`}
        hiddenFrom="sm"
        variant="default"
        leftSection={<Smartphone size={18} />}
      >
        {t('detail.openInApp')}
      </Button>
    </Stack>
  );
}
