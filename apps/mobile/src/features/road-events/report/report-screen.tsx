import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { useDiscardGuard } from '../../../ui';
import { ContributorGate } from '../../account';
import { useRoadEventService } from '../context';
import { createCorrectionDraft, EMPTY_DRAFT, type ReportDraft } from './report-draft';
import { ReportForm } from './report-form';

/** Below about 10 km/h, the heading of a fix is noise. */
const MIN_HEADING_SPEED_MPS = 2.8;

/**
 * With `reportId`, it corrects that report. The draft is outside `ContributorGate`, so it survives a
 * session that ends mid-report.
 */
export function ReportScreen({ reportId }: { reportId?: string }) {
  const { t } = useTranslation('roadEvents');
  const { location } = useRuntime();
  const roadEvents = useRoadEventService();
  const [initialDraft] = useState(() => {
    const report = roadEvents.store.getState().ownReports.find(({ id }) => id === reportId);
    return report ? createCorrectionDraft(report) : EMPTY_DRAFT;
  });
  const [draft, setDraft] = useState(initialDraft);
  const updateDraft = (change: Partial<ReportDraft>) =>
    setDraft((current) => ({ ...current, ...change }));

  // Only the first fix sets `position`, since the car moves while the form is open.
  const firstFix = useStore(location.store, (state) => (draft.position ? null : state.fix));
  if (firstFix) {
    const isMoving = (firstFix.speedMps ?? 0) >= MIN_HEADING_SPEED_MPS;
    updateDraft({
      position: firstFix,
      travelHeading: isMoving ? (firstFix.headingDegrees ?? undefined) : undefined,
    });
  }

  const disableDiscardGuard = useDiscardGuard(
    draft.note.trim() !== initialDraft.note || draft.endTimeMs !== initialDraft.endTimeMs,
  );

  function returnToMap(): void {
    disableDiscardGuard();
    router.dismissTo('/');
  }

  return (
    <ContributorGate title={t('report.title')} icon={Megaphone} message={t('report.signIn')}>
      <ReportForm draft={draft} onChange={updateDraft} onSubmitted={returnToMap} />
    </ContributorGate>
  );
}
