import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  SHORTCUT_IDS,
  SHORTCUT_PATHS,
  type ShortcutId,
} from '../../../platform/shortcuts/shortcut-menu';
import {
  CodeLabel,
  FIXED_TEXT_MAX_FONT_SCALE,
  IconButton,
  ListRow,
  Screen,
  Section,
  SectionHeading,
  SegmentedControl,
  Text,
  useAsyncAction,
} from '../../../ui';

const PHONE_TYPES = ['iphone', 'samsung', 'android'] as const;
/** `scheme` in app.config.ts. */
const URL_SCHEME = 'trafficguide';

export function BluetoothHelpScreen() {
  const { t } = useTranslation('trip');
  const [phoneType, setPhoneType] = useState<(typeof PHONE_TYPES)[number]>(
    Platform.OS === 'ios' ? 'iphone' : 'android',
  );
  return (
    <Screen title={t('bluetooth.title')}>
      <Section>
        <Text>{t('bluetooth.introduction')}</Text>
        <SegmentedControl
          label={t('bluetooth.phone')}
          options={PHONE_TYPES.map((value) => ({ value, label: t(`bluetooth.${value}.name`) }))}
          value={phoneType}
          onChange={setPhoneType}
        />
      </Section>
      {t(`bluetooth.${phoneType}.steps`, { returnObjects: true }).map((step, index) => (
        <ListRow key={step} leading={<CodeLabel label={String(index + 1)} />} title={step} />
      ))}
      <Section>
        <Text variant="caption" color="textMuted">
          {t('bluetooth.lockedPhone')}
        </Text>
      </Section>
      <SectionHeading title={t('bluetooth.links')} />
      {SHORTCUT_IDS.map((id) => (
        <LinkRow key={id} shortcutId={id} />
      ))}
      <Section>
        <Text variant="caption" color="textMuted">
          {t('bluetooth.linksHint')}
        </Text>
      </Section>
    </Screen>
  );
}

function LinkRow({ shortcutId }: { shortcutId: ShortcutId }) {
  const { t } = useTranslation('trip');
  const { links } = useRuntime().platform;
  const url = `${URL_SCHEME}:/${SHORTCUT_PATHS[shortcutId]}`;
  const title = t(`shortcuts.${shortcutId}`);
  const { run: shareUrl } = useAsyncAction(() => links.shareText(url));
  return (
    <ListRow
      title={title}
      trailing={
        <IconButton icon={Share2} label={t('bluetooth.copyLink', { title })} onPress={shareUrl} />
      }
    >
      <Text color="textMuted" maxFontSizeMultiplier={FIXED_TEXT_MAX_FONT_SCALE} selectable>
        {url}
      </Text>
    </ListRow>
  );
}
