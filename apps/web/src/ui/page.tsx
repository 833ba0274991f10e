import { Anchor, Group, Stack, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

export function usePageTitle(title: string): void {
  const { t } = useTranslation();
  useDocumentTitle(`${title} · ${t('appName')}`);
}

export function SiteFooter() {
  const { t } = useTranslation();
  return (
    <Group component="footer" mt="auto" px="md" gap="lg" style={{ borderTop: 'var(--hairline)' }}>
      {(['privacy', 'terms'] as const).map((name) => (
        <Anchor key={name} component={Link} to={`/${name}`} py="sm" size="sm" c="dimmed">
          {t(`navigation.${name}`)}
        </Anchor>
      ))}
    </Group>
  );
}

/** A single-column page layout. */
export function Page({ title, children }: { title: string; children: ReactNode }) {
  usePageTitle(title);
  return (
    <Stack gap={0} mih="calc(100dvh - var(--header-height))">
      <Stack w="100%" maw="42rem" mx="auto" px="md" py="xl" gap="lg">
        <Title>{title}</Title>
        {children}
      </Stack>
      <SiteFooter />
    </Stack>
  );
}

export function SectionHeading({ children }: { children: ReactNode }) {
  return <Title order={2}>{children}</Title>;
}
