import { useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstDefined } from '../../../hooks/use-first-defined';
import { EmptyState, QueryStatus, Screen } from '../../../ui';
import type { OwnSubmission } from '../own-submission';
import { useOwnSubmissions } from '../use-own-submissions';

interface SubmissionLoaderProps {
  title: string;
  /** Receives `null` when the form creates a new submission. */
  children: (original: OwnSubmission | null) => ReactNode;
}

/** Passes the submission with the route's `submissionId` to `children`. */
export function SubmissionLoader(props: SubmissionLoaderProps) {
  const { submissionId } = useLocalSearchParams<{ submissionId?: string }>();
  return submissionId ? <OriginalLoader {...props} id={submissionId} /> : props.children(null);
}

function OriginalLoader({ id, title, children }: SubmissionLoaderProps & { id: string }) {
  const { t } = useTranslation();
  const { submissions, query } = useOwnSubmissions();
  // The form keeps its input when a poll removes the original from the list.
  const original = useFirstDefined(submissions.find((submission) => submission.id === id));

  if (original) return children(original);
  return (
    <Screen title={title}>
      <QueryStatus
        queries={[query]}
        emptyState={<EmptyState icon={Inbox} title={t('problems.not-found')} />}
      />
    </Screen>
  );
}
