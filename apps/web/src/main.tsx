import '@fontsource/fira-sans/400.css';
import '@fontsource/fira-sans/500.css';
import '@fontsource/fira-sans/700.css';
import './theme/global.css';
import { MantineProvider } from '@mantine/core';
import { notifications, Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { createQueryClient, outdatedPagePromise } from './api';
import { createI18n } from './i18n/create-i18n';
import { ROUTES } from './routes';
import { resolveCssVariables, THEME } from './theme/theme';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with the id "root"');
const i18n = await createI18n();
void outdatedPagePromise.then(() =>
  notifications.show({
    message: i18n.t('errors.responseSchema'),
    color: 'warning',
    autoClose: false,
  }),
);

createRoot(rootElement).render(
  <StrictMode>
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={createQueryClient()}>
        <MantineProvider
          theme={THEME}
          cssVariablesResolver={resolveCssVariables}
          defaultColorScheme="auto"
        >
          <Notifications />
          <RouterProvider router={createBrowserRouter(ROUTES)} />
        </MantineProvider>
      </QueryClientProvider>
    </I18nextProvider>
  </StrictMode>,
);
