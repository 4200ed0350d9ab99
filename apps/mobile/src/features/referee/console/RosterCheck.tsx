import type { MatchPlayer } from '@league/api';
import type { Kit, TeamSide } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useOutbox, useServices } from '../../../services/services-context';
import type { LocalMatch } from '../../../sync/local-match';
import { changePresence } from '../../../sync/outbox-changes';
import {
  Badge,
  Button,
  Card,
  Column,
  OptionMark,
  PlayerPortrait,
  Row,
  RowCard,
  Text,
  Touchable,
} from '../../../ui';
import { runWrite } from '../run-write';

interface PlayerRowProps {
  player: MatchPlayer;
  kit: Kit;
  onPress(): void;
}

function PlayerRow({ player, kit, onPress }: PlayerRowProps): ReactNode {
  const { t, i18n } = useTranslation('matchConsole');
  const { displayName, shirtNumber, photoUrl, isPresent } = player;
  return (
    <Touchable role="checkbox" aria-checked={isPresent} style={styles.row} onPress={onPress}>
      <PlayerPortrait photoUrl={photoUrl} kit={kit} shirtNumber={null} size={52} />
      <Text variant="title" align="center" style={styles.shirtNumber}>
        {shirtNumber}
      </Text>
      <Column grow gap={2} align="flex-start">
        <Text weight="semibold">{formatPlayerName(i18n, displayName, shirtNumber)}</Text>
        {player.isCaptain && (
          <Text variant="caption" color="textMuted">
            {t('squads.captain')}
          </Text>
        )}
        {player.isSuspended && <Badge tone="danger" label={t('playerStatus.suspended')} />}
        {player.isIneligible && <Badge tone="danger" label={t('playerStatus.ineligible')} />}
      </Column>
      <OptionMark role="checkbox" isChecked={isPresent} />
    </Touchable>
  );
}

/** One squad for the identity check, where the referee may tick who is present. */
export function RosterCheck({ match, side }: { match: LocalMatch; side: TeamSide }): ReactNode {
  const { t } = useTranslation('matchConsole');
  const services = useServices();
  const outbox = useOutbox();
  const roster = match.rosters[side];
  const presentCount = roster.filter((player) => player.isPresent).length;
  const eligiblePlayers = roster.filter((player) => !player.isSuspended && !player.isIneligible);

  function savePresence(players: MatchPlayer[], isPresent: boolean): void {
    const playerIds = players.map((player) => player.playerId);
    services.device.playHaptic('selection');
    void runWrite(services, () =>
      outbox.commitChange(match.id, (stored) => changePresence(stored, playerIds, isPresent)),
    );
  }

  if (roster.length === 0) {
    return (
      <Card>
        <Text color="textMuted">{t('squads.empty')}</Text>
      </Card>
    );
  }
  return (
    <RowCard>
      <Row gap={12} justify="space-between" style={styles.summary}>
        <Text variant="caption" color="textMuted">
          {presentCount === 0
            ? t('squads.hint')
            : t('squads.presentCount', { presentCount, playerCount: roster.length })}
        </Text>
        <Button
          size="small"
          variant="subtle"
          label={t(presentCount === 0 ? 'squads.tickAll' : 'squads.untickAll')}
          onPress={() =>
            presentCount === 0 ? savePresence(eligiblePlayers, true) : savePresence(roster, false)
          }
        />
      </Row>
      {roster.map((player) => (
        <PlayerRow
          key={player.playerId}
          player={player}
          kit={match[`${side}Team`].kit}
          onPress={() => savePresence([player], !player.isPresent)}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: 16, paddingRight: 12, paddingVertical: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingRight: 16,
    paddingVertical: 8,
  },
  shirtNumber: { minWidth: 28, flexShrink: 0 },
});
