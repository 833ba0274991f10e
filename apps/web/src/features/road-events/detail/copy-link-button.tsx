import { Button, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Link2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';

export function CopyLinkButton({ path }: { path: string }) {
  const { t } = useTranslation('roadEvents');
  const clipboard = useClipboard();
  const url = window.location.origin + path;
  return (
    <>
      <Button
        variant="default"
        leftSection={clipboard.copied ? <Check size={18} /> : <Link2 size={18} />}
        onClick={() => clipboard.copy(url)}
      >
        {t(clipboard.copied ? 'detail.linkCopied' : 'detail.copyLink')}
      </Button>
      {clipboard.error && <TextInput label={t('detail.copyLink')} value={url} readOnly />}
    </>
  );
}
