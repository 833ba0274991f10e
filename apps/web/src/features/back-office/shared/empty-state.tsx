import { Stack, Text } from '@mantine/core';
import { Inbox, SearchX, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';

interface EmptyStateProps {
  /** States how the list gets its first row. */
  message: string;
  icon?: LucideIcon;
}

export function EmptyState({ message, icon: Icon = Inbox }: EmptyStateProps) {
  return (
    <Stack align="center" ta="center" gap="sm" py="xl" c="dimmed">
      <Icon size={40} strokeWidth={1.5} />
      <Text maw="26rem">{message}</Text>
    </Stack>
  );
}

export function NoMatchState() {
  const { t } = useTranslation('backOffice');
  return <EmptyState icon={SearchX} message={t('table.noMatch')} />;
}
