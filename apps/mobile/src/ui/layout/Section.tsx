import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from './Flex';

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap={8}>
      <Row justify="space-between" gap={12} style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action && (
          <Touchable hitSlop={16} onPress={action.onPress}>
            <Text variant="caption" weight="semibold" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: 2, paddingTop: 4 } });
