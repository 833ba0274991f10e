import { useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../ui';
import { QueryStatus } from '../list/query-status';
import type { OwnSubmission } from '../own-submission';
import { useOwnSubmissions } from '../use-own-submissions';

interface SubmissionLoaderProps {
  title: string;
  /** Receives `null` when the form creates a new submission. */
  children: (original: OwnSubmission | null) => ReactNode;
}

/** Gives a form the submission that the route's `submissionId` asks it to correct. */
export function SubmissionLoader(props: SubmissionLoaderProps) {
  const { submissionId } = useLocalSearchParams<{ submissionId?: string }>();
  return submissionId ? <OriginalLoader {...props} id={submissionId} /> : props.children(null);
}

function OriginalLoader({ id, title, children }: SubmissionLoaderProps & { id: string }) {
  const { t } = useTranslation();
  const { submissions, query } = useOwnSubmissions();
  const listedSubmission = submissions.find((submission) => submission.id === id);
  // The form and its input must outlive the original's place in the list.
  const [original, setOriginal] = useState(listedSubmission);
  if (!original && listedSubmission) setOriginal(listedSubmission);

  if (original) return children(original);
  return (
    <Screen title={title}>
      <QueryStatus
        queries={[query]}
        hasContent={false}
        emptyState={<EmptyState icon={Inbox} title={t('errors.notFound')} />}
      />
    </Screen>
  );
}
