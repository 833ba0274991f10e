import {
  ActionIcon,
  Anchor,
  Box,
  Button,
  Group,
  Text,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { CircleUserRound, MapIcon, Moon, ShieldCheck, Sun, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, NavLink, Outlet, ScrollRestoration } from 'react-router';
import { useUser } from '../features/account';
import { LANGUAGE_NAMES, LANGUAGE_STORAGE_KEY, useLanguage } from '../i18n/use-language';
import logoUrl from './logo.svg';
import classes from './site-layout.module.css';

const ICON_BUTTON_PROPS = { variant: 'subtle', color: 'neutral', size: 44 } as const;

function LanguageButton() {
  const { i18n } = useTranslation();
  const [, storeLanguage] = useLocalStorage({ key: LANGUAGE_STORAGE_KEY });
  const otherLanguage = useLanguage() === 'hu' ? 'en' : 'hu';

  function switchLanguage(): void {
    storeLanguage(otherLanguage);
    void i18n.changeLanguage(otherLanguage);
  }

  return (
    <ActionIcon
      {...ICON_BUTTON_PROPS}
      fw={500}
      lang={otherLanguage}
      aria-label={LANGUAGE_NAMES[otherLanguage]}
      onClick={switchLanguage}
    >
      {otherLanguage.toUpperCase()}
    </ActionIcon>
  );
}

function ColorSchemeButton() {
  const { t } = useTranslation();
  const { setColorScheme } = useMantineColorScheme();
  const otherScheme = useComputedColorScheme() === 'light' ? 'dark' : 'light';
  return (
    <ActionIcon
      {...ICON_BUTTON_PROPS}
      aria-label={t(`colorSchemes.${otherScheme}`)}
      onClick={() => setColorScheme(otherScheme)}
    >
      {otherScheme === 'dark' ? <Moon size={20} /> : <Sun size={20} />}
    </ActionIcon>
  );
}

/** Shows only its icon in a narrow viewport. */
function HeaderLink({ to, icon: Icon, label }: { to: string; icon: LucideIcon; label: string }) {
  return (
    <Button component={NavLink} to={to} variant="subtle" h={44} px="sm" aria-label={label}>
      <Icon size={20} />
      <Text span inherit visibleFrom="sm" ml="xs">
        {label}
      </Text>
    </Button>
  );
}

export function SiteLayout() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <>
      <Group
        component="header"
        h="var(--header-height)"
        pl="md"
        pr="xs"
        gap={0}
        wrap="nowrap"
        style={{ borderBottom: 'var(--hairline)' }}
      >
        <Anchor
          component={Link}
          to="/"
          underline="never"
          mr="auto"
          miw={0}
          aria-label={t('appName')}
        >
          <Group gap="xs" wrap="nowrap">
            <img src={logoUrl} alt="" width={32} height={32} />
            <Text span truncate fw={700} fz="lg" className={classes.appName}>
              {t('appName')}
            </Text>
          </Group>
        </Anchor>
        <LanguageButton />
        <ColorSchemeButton />
        <Group component="nav" gap={0} wrap="nowrap">
          <Box visibleFrom="sm">
            <HeaderLink to="/" icon={MapIcon} label={t('navigation.map')} />
          </Box>
          {user?.role === 'moderator' && (
            <HeaderLink to="/back-office" icon={ShieldCheck} label={t('navigation.backOffice')} />
          )}
          <HeaderLink
            to="/account"
            icon={CircleUserRound}
            label={t(user ? 'navigation.account' : 'actions.signIn')}
          />
        </Group>
      </Group>
      <main>
        <Outlet />
      </main>
      <ScrollRestoration />
    </>
  );
}
