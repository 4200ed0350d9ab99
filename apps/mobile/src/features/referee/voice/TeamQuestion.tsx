import { TEAM_SIDES, type VoiceCommand } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import type { LocalMatch } from '../../../sync/local-match';
import { Column, Row, Shirt, Text, Touchable } from '../../../ui';
import { findPlayer } from '../console/player-entry';
import type { VoiceActor } from './voice-machine';
import { VoiceActions } from './VoiceLayout';

interface TeamQuestionProps {
  match: LocalMatch;
  command: VoiceCommand;
  actor: VoiceActor;
}

/** Shows the spoken number in both kits, with the player who wears it in each team. */
export function TeamQuestion({ match, command, actor }: TeamQuestionProps): ReactNode {
  const { t, i18n } = useTranslation(['voice', 'match', 'common']);
  const { type, shirtNumber } = command;
  return (
    <>
      <Column align="center">
        <Text role="heading" variant="display">
          {t('whichTeam')}
        </Text>
        <Text color="textMuted">{t(`match:event.${type}`)}</Text>
      </Column>
      <Row gap={8} align="stretch">
        {TEAM_SIDES.map((side) => {
          const team = match[`${side}Team`];
          const playerName = findPlayer(match, side, shirtNumber)?.displayName ?? null;
          return (
            <Touchable
              key={side}
              style={styles.team}
              onPress={() => actor.send({ type: 'selectTeam', side })}
            >
              <Shirt kit={team.kit} shirtNumber={shirtNumber} size={88} />
              <Text weight="semibold" align="center" numberOfLines={2}>
                {team.name}
              </Text>
              <Text variant="caption" color="textMuted" align="center">
                {formatPlayerName(i18n, playerName, shirtNumber)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <VoiceActions
        secondary={{ label: t('common:cancel'), onPress: () => actor.send({ type: 'close' }) }}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  team: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 16,
    borderRadius: theme.radii.card,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
