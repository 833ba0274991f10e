import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePageTitle } from '../../../ui';

interface SectionPageProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function SectionPage({ title, description, actions, children }: SectionPageProps) {
  usePageTitle(title);
  return (
    <Stack p={{ base: 'md', md: 'lg' }}>
      <Group justify="space-between">
        <Title>{title}</Title>
        <Group gap="xs">{actions}</Group>
      </Group>
      {description && (
        <Text c="dimmed" maw="48rem">
          {description}
        </Text>
      )}
      {children}
    </Stack>
  );
}
