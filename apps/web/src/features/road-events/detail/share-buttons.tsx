import { Button, Stack, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Link2, Smartphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';

/** The `scheme` of the app's configuration. */
const APP_URL_SCHEME = 'trafficguide';

export function ShareButtons({ eventId }: { eventId: string }) {
  const { t } = useTranslation('roadEvents');
  const clipboard = useClipboard();
  const path = `road-events/${eventId}`;
  const url = `${window.location.origin}/${path}`;
  return (
    <>
      <Stack gap="xs">
        <Button
          variant="default"
          leftSection={clipboard.copied ? <Check size={18} /> : <Link2 size={18} />}
          onClick={() => clipboard.copy(url)}
        >
          {t(clipboard.copied ? 'detail.linkCopied' : 'detail.copyLink')}
        </Button>
        <Button
          component="a"
          href={`${APP_URL_SCHEME}://${path}`}
          hiddenFrom="sm"
          variant="default"
          leftSection={<Smartphone size={18} />}
        >
          {t('detail.openInApp')}
        </Button>
      </Stack>
      {clipboard.error && <TextInput label={t('detail.copyLink')} value={url} readOnly />}
    </>
  );
}
