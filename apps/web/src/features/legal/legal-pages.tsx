import { List, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { websiteSettingsQuery } from '../../api';
import { Page, SectionHeading } from '../../ui';

function LegalPage({ name }: { name: 'privacy' | 'terms' }) {
  const { t } = useTranslation(['legal', 'common']);
  const { introduction, sections } = t(name, { returnObjects: true });
  const operatorContact = useQuery(websiteSettingsQuery).data?.operatorContact;
  return (
    <Page title={t(`common:navigation.${name}`)}>
      <Text size="lg">{introduction}</Text>
      {sections.map(({ heading, items }) => (
        <Stack key={heading} component="section" gap="xs">
          <SectionHeading>{heading}</SectionHeading>
          <List spacing="xs">
            {items.map((item) => (
              <List.Item key={item}>{item}</List.Item>
            ))}
          </List>
        </Stack>
      ))}
      {operatorContact && (
        <Stack component="section" gap="xs">
          <SectionHeading>{t('operator')}</SectionHeading>
          <Text>{operatorContact}</Text>
        </Stack>
      )}
    </Page>
  );
}

export function PrivacyPage() {
  return <LegalPage name="privacy" />;
}

export function TermsPage() {
  return <LegalPage name="terms" />;
}
