import type { RefereeMatch } from '@league/api';
import { TEAM_SIDES } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Card, Column, Crest, Row, Section, Text } from '../../../ui';

export function PresentPlayers({ review }: { review: RefereeMatch }): ReactNode {
  const { t, i18n } = useTranslation('review');
  const teams = TEAM_SIDES.map((side) => ({
    team: review[`${side}Team`],
    players: review.rosters[side].filter((player) => player.isPresent),
  }));
  if (teams.every(({ players }) => players.length === 0)) return null;
  return (
    <Section title={t('present')}>
      <Card>
        <Row align="flex-start" gap={12}>
          {teams.map(({ team, players }) => (
            <Column key={team.id} grow gap={6}>
              <Row gap={6}>
                <Crest team={team} />
                <Text variant="caption" weight="semibold" numberOfLines={1}>
                  {team.name}
                </Text>
              </Row>
              {players.length === 0 && (
                <Text variant="caption" color="textMuted">
                  {t('nobodyPresent')}
                </Text>
              )}
              {players.map(({ playerId, displayName, shirtNumber }) => (
                <Row key={playerId} gap={6} accessible>
                  <Text
                    variant="numeral"
                    size={16}
                    color="textMuted"
                    align="center"
                    style={styles.shirtNumber}
                  >
                    {shirtNumber}
                  </Text>
                  <Text variant="caption">{formatPlayerName(i18n, displayName, shirtNumber)}</Text>
                </Row>
              ))}
            </Column>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ shirtNumber: { minWidth: 22, flexShrink: 0 } });
