import { getProfileEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { Menu, Text, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Check, CircleUserRound, LogOut, Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../session/session';
import { useToast } from '../ui/use-toast';
import { ChangeNameModal } from './ChangeNameModal';
import classes from './shell.module.css';

const LANGUAGE_NAMES = { en: 'English', es: 'Español' };
const COLOR_SCHEMES = ['auto', 'light', 'dark'] as const;

export function AccountMenu(): ReactNode {
  const { t, i18n } = useTranslation(['consoleShell', 'common']);
  const { signOut } = useSession();
  const { showErrorToast } = useToast();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const profile = useApiQuery(getProfileEndpoint, {}).data;
  const [isChangingName, nameModal] = useDisclosure();

  return (
    <>
      <Menu width={216}>
        <Menu.Target>
          <UnstyledButton className={classes.menuButton} miw={0} aria-label={t('account')}>
            <CircleUserRound size={20} />
            <Text size="sm" fw={500} truncate flex={1}>
              {profile?.displayName ?? profile?.email}
            </Text>
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
            <Menu.Item
              key={language}
              lang={language}
              rightSection={language === i18n.language && <Check size={16} />}
              onClick={() => void i18n.changeLanguage(language)}
            >
              {name}
            </Menu.Item>
          ))}
          <Menu.Divider />
          {COLOR_SCHEMES.map((scheme) => (
            <Menu.Item
              key={scheme}
              rightSection={scheme === colorScheme && <Check size={16} />}
              onClick={() => setColorScheme(scheme)}
            >
              {t(`colorScheme.${scheme}`)}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item leftSection={<Pencil size={16} />} onClick={nameModal.open}>
            {t('changeName')}
          </Menu.Item>
          <Menu.Item
            leftSection={<LogOut size={16} />}
            onClick={() => void signOut().catch(showErrorToast)}
          >
            {t('common:signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isChangingName && (
        <ChangeNameModal displayName={profile?.displayName ?? ''} onClose={nameModal.close} />
      )}
    </>
  );
}
