import { LANGUAGES } from '@guide/core/text';
import { Button, Group, Text } from '@mantine/core';
import type { i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Link, Route, Routes } from 'react-router';
import { backOffice as en } from '../../i18n/locales/en/back-office';
import { backOffice as hu } from '../../i18n/locales/hu/back-office';
import { NotFoundPage, Page } from '../../ui';
import { RequireSignIn, useUser } from '../account';
import classes from './back-office.module.css';
import { SectionNavigation } from './section-navigation';
import { SECTIONS } from './sections';

/** The translations are in this chunk, so that the public pages do not load them. */
function addTranslations(i18n: I18n): void {
  if (i18n.hasResourceBundle('en', 'backOffice')) return;
  for (const language of LANGUAGES) {
    const texts = { en, hu }[language];
    i18n.addResourceBundle(language, 'backOffice', texts);
    i18n.addResourceBundle(language, 'common', { problems: texts.problems }, true);
  }
}

function BackOfficeLayout() {
  return (
    <div className={classes.workspace}>
      <SectionNavigation />
      <Routes>
        {SECTIONS.map(({ name, path, Component }) => (
          <Route key={name} path={path} element={<Component />} />
        ))}
        <Route path="*" element={<NotFoundPage />} />
      </Routes>
    </div>
  );
}

export function BackOffice() {
  addTranslations(useTranslation().i18n);
  const { t } = useTranslation('backOffice');
  if (useUser()?.role === 'moderator') return <BackOfficeLayout />;
  return (
    <Page title={t('title')}>
      <RequireSignIn prompt={t('moderatorsOnly')}>
        {({ email }) => (
          <>
            <Text>{t('missingRole', { email })}</Text>
            <Group>
              <Button component={Link} to="/account">
                {t('openAccount')}
              </Button>
            </Group>
          </>
        )}
      </RequireSignIn>
    </Page>
  );
}
