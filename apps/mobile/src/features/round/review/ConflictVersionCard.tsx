import type { ConflictVersionOption } from '@league/api/react';
import { formatMatchMinute, isPlayerEventType } from '@league/domain';
import { formatEventPlayers, formatMatchScore, formatResultStatus } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Divider, EventIcon, OptionMark, Row, Text, Touchable } from '../../../ui';

export function ConflictVersionCard({ option }: { option: ConflictVersionOption }): ReactNode {
  const { t, i18n } = useTranslation(['review', 'match']);
  const { version, match, isSelected } = option;
  const hasPlayerEvents = match.events.some((event) => isPlayerEventType(event.type));
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      onPress={option.select}
    >
      <Row justify="space-between" gap={4} style={styles.title}>
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3}>
          {t(`conflict.version.${version}`)}
        </Text>
        <OptionMark role="radio" isChecked={isSelected} />
      </Row>
      <Column>
        <Text variant="display">{formatMatchScore(match)}</Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {formatResultStatus(i18n, match)}
        </Text>
      </Column>
      <Divider />
      {match.events.map(
        (event) =>
          isPlayerEventType(event.type) && (
            <Row key={event.id} gap={6}>
              <EventIcon type={event.type} size={16} />
              <Text variant="caption" maxFontSizeMultiplier={1.3}>
                {formatMatchMinute(event)} {formatEventPlayers(i18n, event)}
              </Text>
            </Row>
          ),
      )}
      {(match.hasScoreOverride || !hasPlayerEvents) && (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t(match.hasScoreOverride ? 'match:event.score_override' : 'conflict.noEvents')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flex: 1,
    gap: 8,
    padding: 12,
    borderRadius: theme.radii.card,
    borderWidth: Math.max(2, theme.outlineWidth),
    borderColor: theme.isHighContrast ? theme.colors.border : theme.colors.surface,
    backgroundColor: theme.colors.surface,
  },
  // It has room for two lines, so both scores stay level when only one title wraps.
  title: { minHeight: theme.touchTarget, marginVertical: -6 },
  selected: {
    borderColor: theme.colors.primary,
    backgroundColor: theme.isHighContrast ? theme.colors.primarySubtle : theme.colors.surface,
  },
}));
