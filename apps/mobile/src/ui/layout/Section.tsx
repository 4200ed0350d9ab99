import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from './Flex';

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): void };
  /** For sections side by side, whose content must start at the same height. */
  hasOneLineHeader?: boolean;
  children?: ReactNode;
}

export function Section({ title, action, hasOneLineHeader, children }: SectionProps): ReactNode {
  const textLimits = hasOneLineHeader && { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <Column gap={8}>
      <Row justify="space-between" gap={12} style={styles.header}>
        <Text role="heading" variant="heading" {...textLimits}>
          {title}
        </Text>
        {action && (
          <Touchable hitSlop={16} onPress={action.onPress}>
            <Text variant="caption" weight="semibold" color="primary" {...textLimits}>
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
