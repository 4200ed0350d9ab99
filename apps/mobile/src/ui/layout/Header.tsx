import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from './Flex';

interface BackHeaderProps {
  /** Text, or an element such as the sync badge. */
  title?: ReactNode;
  /** `onKit` inside a KitGradient. */
  color?: 'text' | 'onKit';
  actions?: ReactNode;
}

/** The top of a pushed screen. It includes the status bar's inset. */
export function BackHeader({ title, color = 'text', actions }: BackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row style={styles.backHeader(insets.top)}>
      <IconButton
        icon={ChevronLeft}
        label={t('back')}
        color={color}
        onPress={() => navigation.goBack()}
      />
      <Row grow justify="center">
        {typeof title === 'string' ? (
          <Text
            role="heading"
            weight="semibold"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </Row>
      <View style={styles.actions}>{actions}</View>
    </Row>
  );
}

interface SurfaceHeaderProps extends Omit<BackHeaderProps, 'color'> {
  children?: ReactNode;
}

/** A BackHeader and `children` on one edge-to-edge surface. */
export function SurfaceHeader({ children, ...props }: SurfaceHeaderProps): ReactNode {
  return (
    <View style={styles.surface}>
      <BackHeader {...props} />
      {children}
    </View>
  );
}

interface TitleHeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

/** The top of a tab. It includes the status bar's inset. */
export function TitleHeader({ title, subtitle, actions }: TitleHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Row gap={8} style={styles.titleHeader(insets.top)}>
      <Column grow>
        <Text role="heading" variant="display" numberOfLines={2}>
          {title}
        </Text>
        {subtitle}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  backHeader: (topInset: number) => ({ paddingTop: topInset, paddingHorizontal: 4 }),
  surface: { backgroundColor: theme.colors.surface },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: theme.touchTarget,
  },
  titleHeader: (topInset: number) => ({
    minHeight: topInset + 8 + theme.touchTarget,
    paddingTop: topInset + 8,
    paddingHorizontal: 16,
  }),
}));
