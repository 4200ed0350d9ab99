import Sun from 'lucide-react-native/icons/sun';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { usePreference } from '../../../services/services-context';
import type { LocalMatch } from '../../../sync/local-match';
import { BackHeader, Icon, Touchable } from '../../../ui';
import { OutboxButton } from '../outbox/OutboxButton';

const SunModeSwitch = memo(function SunModeSwitch(): ReactNode {
  const { t } = useTranslation();
  const [isSunMode, setIsSunMode] = usePreference('isSunMode');
  return (
    <Touchable
      role="switch"
      aria-label={t('sunMode')}
      aria-checked={isSunMode}
      style={styles.button}
      onPress={() => setIsSunMode(!isSunMode)}
    >
      <View style={styles.disc}>
        <Icon icon={Sun} size={24} color={isSunMode ? 'yellowCard' : 'text'} />
      </View>
    </Touchable>
  );
});

const HeaderContent = memo(function HeaderContent({ match }: { match: LocalMatch }): ReactNode {
  return <BackHeader title={<OutboxButton match={match} />} actions={<SunModeSwitch />} />;
});

/** `match` is deferred, so that the pending counter does not delay the score. */
export function ConsoleHeader({ match }: { match: LocalMatch }): ReactNode {
  return <HeaderContent match={useDeferredValue(match)} />;
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.touchTarget,
    height: theme.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    padding: 8,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.isHighContrast ? theme.colors.primary : theme.colors.background,
  },
}));
