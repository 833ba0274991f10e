import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { useDiscardGuard } from '../../../ui';
import { MemberGate } from '../../account';
import { EMPTY_DRAFT, type ReportDraft } from './report-draft';
import { ReportForm } from './report-form';

/** The draft is outside `MemberGate`, so it survives a session that ends mid-report. */
export function ReportScreen() {
  const { t } = useTranslation('roadEvents');
  const { location } = useRuntime();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const updateDraft = (change: Partial<ReportDraft>) =>
    setDraft((current) => ({ ...current, ...change }));

  // Only the first fix sets `position`, since the car moves while the form is open.
  const firstFix = useStore(location.store, (state) => (draft.position ? null : state.fix));
  if (firstFix) updateDraft({ position: firstFix });

  const disableDiscardGuard = useDiscardGuard(draft.note.trim() !== '' || draft.endTimeMs !== null);

  function returnToMap(): void {
    disableDiscardGuard();
    router.dismissTo('/');
  }

  return (
    <MemberGate title={t('report.title')} icon={Megaphone} message={t('report.signIn')}>
      <ReportForm draft={draft} onChange={updateDraft} onSubmitted={returnToMap} />
    </MemberGate>
  );
}
