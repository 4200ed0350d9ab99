import type { Kit } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import {
  BallIcon,
  Column,
  Row,
  Screen,
  ScrollContent,
  Shirt,
  Text,
  useIsNarrowWindow,
} from '../../ui';

const SHIRTS: { kit: Kit; shirtNumber: number; size: number }[] = [
  {
    kit: { primaryColor: '#14408F', secondaryColor: '#FBC02D', pattern: 'chevron' },
    shirtNumber: 7,
    size: 76,
  },
  {
    kit: { primaryColor: '#C8202F', secondaryColor: '#FFFFFF', pattern: 'stripes' },
    shirtNumber: 10,
    size: 104,
  },
  {
    kit: { primaryColor: '#FBC02D', secondaryColor: '#15803D', pattern: 'chevron' },
    shirtNumber: 9,
    size: 76,
  },
];

interface SignInLayoutProps {
  title: string;
  message: string;
  /** Shown at the top right. */
  action?: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ title, message, action, children }: SignInLayoutProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const shirtScale = useIsNarrowWindow() ? 0.75 : 1;
  return (
    <Screen>
      <Row gap={10} style={styles.header(insets.top)}>
        <View style={styles.logo}>
          <BallIcon size={22} color="onPrimary" />
        </View>
        <Text variant="title" style={styles.appName}>
          {t('appName')}
        </Text>
        {action}
      </Row>
      <ScrollContent>
        <Row justify="center" align="flex-end" gap={8} style={styles.shirts}>
          {SHIRTS.map((shirt) => (
            <Shirt key={shirt.shirtNumber} {...shirt} size={shirt.size * shirtScale} />
          ))}
        </Row>
        <Column gap={4}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </Column>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: (topInset: number) => ({
    minHeight: topInset + 56,
    paddingTop: topInset + 8,
    paddingLeft: 16,
    paddingRight: 4,
  }),
  logo: { padding: 7, borderRadius: 10, backgroundColor: theme.colors.primary },
  appName: { flex: 1 },
  shirts: {
    paddingVertical: 24,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.primarySubtle,
  },
}));
