import { router, type Href } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { BottomSheet, Button, Section, Text, useAsyncAction, useConfirm } from '../../../ui';
import { useSubmissionService } from '../context';
import { isUnpublished, type OwnSubmission } from '../own-submission';
import { getEditorHref, getSubjectHref } from './submission-paths';
import { SubmissionStatus } from './submission-status';
import { SubmissionSummary } from './submission-summary';

/** The sheet shows its submission's current status, and closes if `submissions` no longer has it. */
export function useSubmissionSheet(submissions: readonly OwnSubmission[]) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const submission = submissions.find(({ id }) => id === selectedId);
  return {
    openSheet: (id: string) => setSelectedId(id),
    sheet: submission && (
      <SubmissionSheet submission={submission} onClose={() => setSelectedId(null)} />
    ),
  };
}

interface SubmissionSheetProps {
  submission: OwnSubmission;
  onClose: () => void;
}

function SubmissionSheet({ submission, onClose }: SubmissionSheetProps) {
  const { t } = useTranslation(['submissions', 'common']);
  const { content, status, title } = submission;
  const editorHref = getEditorHref(submission);
  const subjectHref = getSubjectHref(submission, useCurrentTimeMs());
  const isWaiting = status === 'pending' || status === 'queued';
  const isLiveReport = content.type === 'fixedCamera' || content.type === 'longClosure';

  function openRoute(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <BottomSheet
      isOpen
      title={(content.type !== 'promotion' && title) || t(`types.${content.type}`)}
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
        <SubmissionStatus {...submission} isProminent />
        {isWaiting && (
          <Text variant="caption" color="textMuted">
            {t(`statusHints.${isLiveReport ? 'liveReport' : status}`)}
          </Text>
        )}
      </Section>
      <SubmissionSummary content={content} />
    </BottomSheet>
  );
}

function WithdrawButton({ id, label }: { id: string; label: string }) {
  const { t } = useTranslation(['submissions', 'common']);
  const submissions = useSubmissionService();
  const requestConfirmation = useConfirm();
  const withdrawAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('withdrawal.title'),
      message: t('withdrawal.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await submissions.withdrawSubmission(id);
  });

  return (
    <Button
      variant="dangerText"
      label={label}
      isLoading={withdrawAction.isRunning}
      onPress={withdrawAction.run}
    />
  );
}
