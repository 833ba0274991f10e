import { ApiError } from '@guide/core/api';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Banner,
  BottomSheet,
  Button,
  getErrorMessageKey,
  Section,
  Text,
  useConfirm,
} from '../../../ui';
import { isUnpublished, type OwnSubmission } from '../own-submission';
import { SUBMISSIONS_QUERY_KEY } from '../use-own-submissions';
import { getEditorHref, getSubjectHref } from './submission-paths';
import { SubmissionStatus } from './submission-status';

function listSummaryTexts(content: OwnSubmission['content']): string[] {
  switch (content.type) {
    case 'place':
      return [content.place.address, content.place.description];
    case 'event':
      return [content.event.address, content.event.description];
    case 'listing':
    case 'revision':
      return [content.listing.address, content.listing.description];
    case 'claim':
      return [content.evidence];
    case 'wrongInfo':
      return [content.message];
    case 'promotion':
      return [content.promotion.description];
    default:
      return [];
  }
}

interface SubmissionSheetProps {
  submission: OwnSubmission;
  onClose: () => void;
}

export function SubmissionSheet({ submission, onClose }: SubmissionSheetProps) {
  const { t } = useTranslation(['submissions', 'common']);
  const { content, status, title } = submission;
  const editorHref = getEditorHref(submission);
  const subjectHref = getSubjectHref(submission);
  const summary = listSummaryTexts(content).filter(Boolean).join('\n');
  const isWaiting = status === 'pending' || status === 'queued';

  function openRoute(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <BottomSheet
      isOpen
      title={title || t(`types.${content.type}`)}
      onClose={onClose}
      footer={
        <>
          {editorHref && (
            <Button
              icon={Pencil}
              label={t(isWaiting ? 'common:actions.edit' : 'actions.correct')}
              onPress={() => openRoute(editorHref)}
            />
          )}
          {subjectHref && (
            <Button
              variant="secondary"
              icon={Eye}
              label={t('actions.open')}
              onPress={() => openRoute(subjectHref)}
            />
          )}
          {isUnpublished(submission) && (
            <WithdrawButton
              id={submission.id}
              label={t(isWaiting ? 'actions.withdraw' : 'common:actions.delete')}
            />
          )}
        </>
      }
    >
      <Section>
        <SubmissionStatus {...submission} />
        {isWaiting && (
          <Text variant="caption" color="textMuted">
            {t(`statusHints.${status}`)}
          </Text>
        )}
        {summary ? <Text selectable>{summary}</Text> : null}
      </Section>
    </BottomSheet>
  );
}

function WithdrawButton({ id, label }: { id: string; label: string }) {
  const { t } = useTranslation(['submissions', 'common']);
  const { submissions } = useRuntime();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  // A toast would lie below the sheet, so the error is shown in place.
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => submissions.withdrawSubmission(id),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SUBMISSIONS_QUERY_KEY }),
  });
  const isDecided = error instanceof ApiError && error.problem.code === 'already-decided';

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('withdrawal.title'),
      message: t('withdrawal.message'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <>
      {error && (
        <Banner
          tone="danger"
          message={t(isDecided ? 'withdrawal.decided' : `common:${getErrorMessageKey(error)}`)}
        />
      )}
      <Button
        variant="dangerText"
        label={label}
        isLoading={isPending}
        onPress={() => void confirmWithdrawal()}
      />
    </>
  );
}
