import { Alert, Text } from '@mantine/core';
import { MessageSquareText } from 'lucide-react';

/** Renders a member's free text. */
export function MemberText({ label, text }: { label: string; text: string }) {
  return (
    <Alert role="note" color="neutral" title={label} icon={<MessageSquareText />}>
      <Text style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{text}</Text>
    </Alert>
  );
}
