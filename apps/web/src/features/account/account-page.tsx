import { useTranslation } from 'react-i18next';
import { Page } from '../../ui';
import { AccountDataSection } from './account-data-section';
import { OwnReportsSection } from './own-reports-section';
import { ProfileSection } from './profile-section';
import { RequireSignIn, useUser } from './session';

export function AccountPage() {
  const { t } = useTranslation(['account', 'common']);
  return (
    <Page title={t(useUser() ? 'common:navigation.account' : 'common:actions.signIn')}>
      <RequireSignIn prompt={t('signIn.prompt')}>
        {(user) => (
          <>
            <ProfileSection key={user.id} user={user} />
            <OwnReportsSection />
            <AccountDataSection />
          </>
        )}
      </RequireSignIn>
    </Page>
  );
}
