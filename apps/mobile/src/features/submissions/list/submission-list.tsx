import { SectionHeading } from '../../../ui';
import type { OwnSubmission } from '../own-submission';
import { SubmissionRow } from './submission-row';
import { useSubmissionSheet } from './submission-sheet';

interface SubmissionListProps {
  /** Hidden when `submissions` is empty. */
  title?: string;
  submissions: OwnSubmission[];
}

export function SubmissionList({ title, submissions }: SubmissionListProps) {
  const { sheet, openSheet } = useSubmissionSheet(submissions);
  if (submissions.length === 0) return null;
  return (
    <>
      {title ? <SectionHeading title={title} /> : null}
      {submissions.map((submission) => (
        <SubmissionRow key={submission.id} submission={submission} onSelect={openSheet} />
      ))}
      {sheet}
    </>
  );
}
