import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../account';
import { ReportForm } from './report-form';

export function ReportScreen() {
  const { t } = useTranslation('roadEvents');
  return (
    <MemberGate title={t('report.title')} icon={Megaphone} message={t('report.signIn')}>
      <ReportForm />
    </MemberGate>
  );
}
