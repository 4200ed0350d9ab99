import type { InvitePreview } from '@league/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column, OptionMark, PlayerPortrait, RowCard, Text, Touchable } from '../../ui';

interface ClaimListProps {
  invite: InvitePreview;
  /** Listed above the others. */
  firstPlayerId: string | undefined;
  selectedPlayerId: string | undefined;
  onSelect(playerId: string): void;
}

export function ClaimList({
  invite,
  firstPlayerId,
  selectedPlayerId,
  onSelect,
}: ClaimListProps): ReactNode {
  const { t } = useTranslation('join');
  const players = [
    ...invite.claimablePlayers.filter(({ playerId }) => playerId === firstPlayerId),
    ...invite.claimablePlayers.filter(({ playerId }) => playerId !== firstPlayerId),
  ];
  return (
    <Column gap={8}>
      <Text variant="caption" color="textMuted">
        {t('claimMessage')}
      </Text>
      <RowCard role="radiogroup" aria-label={t('selectName')}>
        {players.map(({ playerId, displayName, shirtNumber, photoUrl }) => {
          const isSelected = playerId === selectedPlayerId;
          return (
            <Touchable
              key={playerId}
              role="radio"
              aria-checked={isSelected}
              style={[styles.row, isSelected && styles.selectedRow]}
              onPress={() => onSelect(playerId)}
            >
              <PlayerPortrait kit={invite.team.kit} shirtNumber={shirtNumber} photoUrl={photoUrl} />
              <Text weight={isSelected ? 'semibold' : 'medium'} style={styles.name}>
                {displayName}
              </Text>
              <OptionMark role="radio" isChecked={isSelected} />
            </Touchable>
          );
        })}
      </RowCard>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  selectedRow: { backgroundColor: theme.colors.primarySubtle },
  name: { flex: 1 },
}));
