import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import { ListRow, Screen, Section, SectionHeading, Text, useAsyncAction } from '../../ui';
import { useBuildDescription } from './use-build-description';

const QUESTION_NAMES = ['alerts', 'offline', 'parking'] as const;

export function HelpScreen() {
  const { t } = useTranslation(['help', 'trip']);
  const buildDescription = useBuildDescription();
  return (
    <Screen title={t('title')}>
      <ListRow
        icon={ClipboardCheck}
        title={t('selfCheck.title')}
        subtitle={t('selfCheck.summary')}
        onPress={() => router.push('/help/self-check')}
      />
      <ListRow
        icon={Bluetooth}
        title={t('trip:bluetooth.title')}
        onPress={() => router.push('/bluetooth-help')}
      />
      <FeedbackRow subject={buildDescription} />
      <ListRow
        icon={FileText}
        title={t('licenses.title')}
        onPress={() => router.push('/help/licenses')}
      />

      <SectionHeading title={t('questions.title')} />
      {QUESTION_NAMES.map((name) => (
        <ListRow key={name} title={t(`questions.${name}.question`)}>
          <Text color="textMuted">{t(`questions.${name}.answer`)}</Text>
        </ListRow>
      ))}
      <Section>
        <Text variant="caption" color="textMuted" selectable>
          {buildDescription}
        </Text>
      </Section>
    </Screen>
  );
}

/** Without an address of its own, the build links to the page that names the operator. */
function FeedbackRow({ subject }: { subject: string }) {
  const { t } = useTranslation('help');
  const { apiUrl, application, links } = useRuntime().platform;
  const email = application.supportEmail;
  const openAction = useAsyncAction(
    () =>
      links.openUrl(
        email ? `mailto:${email}?subject=${encodeURIComponent(subject)}` : `${apiUrl}/privacy`,
      ),
    () => email && t('feedback.noMailApp', { email }),
  );
  return (
    <ListRow
      icon={Mail}
      title={t('feedback.title')}
      subtitle={email ?? t('feedback.operator')}
      onPress={openAction.run}
    />
  );
}
