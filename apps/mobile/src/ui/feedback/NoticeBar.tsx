import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';
import { useAnnouncement } from './use-announcement';

/** One line that warns that the content under it may be out of date. */
export function NoticeBar({ icon, message }: { icon: LucideIcon; message: string }): ReactNode {
  useAnnouncement(useIsFocused() ? message : null);
  return (
    <Row gap={6} justify="center" style={styles.bar}>
      <Icon icon={icon} size={15} color="warning" />
      <Text variant="caption" weight="medium" color="warning" maxFontSizeMultiplier={1.3}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { paddingHorizontal: 8, paddingVertical: 6, backgroundColor: theme.colors.warningSubtle },
}));
