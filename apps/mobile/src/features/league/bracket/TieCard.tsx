import type { BracketLeg, BracketSide, BracketTie } from '@league/api';
import { isMatchInPlay } from '@league/domain';
import { formatLegName, formatLegStatus, formatSideName, formatTieDecision } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Crest, Icon, Row, RowCard, Text, Touchable } from '../../../ui';

const MAX_FONT_SCALE = 1.5;

interface TieCardProps {
  tie: BracketTie;
  timeZone: string;
}

function SideRow({ side, tie }: { side: BracketSide; tie: BracketTie }): ReactNode {
  const { i18n } = useTranslation();
  const { team, seed, isWinner, aggregateScore, shootoutScore } = side;
  const color = team && (isWinner || tie.decidedBy === null) ? 'text' : 'textMuted';
  const legScores = tie.legs.length > 1 ? side.legScores : [];
  return (
    <Row accessible gap={6} style={styles.side}>
      <Text variant="micro" color="textMuted" align="center" style={styles.number}>
        {seed}
      </Text>
      {team ? <Crest team={team} /> : <Icon icon={Shield} size={22} color="border" />}
      <Text
        weight={isWinner ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.name}
      >
        {formatSideName(i18n, side)}
      </Text>
      {legScores.map((score, index) => (
        <Text key={index} variant="micro" color="textMuted" align="center" style={styles.number}>
          {score}
        </Text>
      ))}
      {aggregateScore !== null && (
        <Text variant="numeral" color={color} align="right" style={styles.number}>
          {shootoutScore === null ? aggregateScore : `${aggregateScore} (${shootoutScore})`}
        </Text>
      )}
    </Row>
  );
}

function LegButton({ leg, tie, timeZone }: TieCardProps & { leg: BracketLeg }): ReactNode {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { match } = leg;
  const isLive = match !== null && isMatchInPlay(match.status);
  return (
    <Touchable
      disabled={!match}
      style={[styles.leg, leg.leg > 1 && styles.secondLeg]}
      onPress={() => match && navigation.navigate('Match', { matchId: match.id })}
    >
      {tie.legs.length > 1 && (
        <Text variant="micro" weight="semibold">
          {formatLegName(i18n, leg.leg)}
        </Text>
      )}
      <Text
        variant="caption"
        weight={isLive ? 'semibold' : 'regular'}
        color={isLive ? 'danger' : 'textMuted'}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatLegStatus(i18n, leg, timeZone)}
      </Text>
    </Touchable>
  );
}

export const TieCard = memo(function TieCard({ tie, timeZone }: TieCardProps): ReactNode {
  const { i18n } = useTranslation();
  const decision = formatTieDecision(i18n, tie);
  return (
    <RowCard>
      <Column style={styles.sides}>
        {tie.sides.map((side, index) => (
          <SideRow key={index} side={side} tie={tie} />
        ))}
        {decision !== null && (
          <Text
            variant="caption"
            weight="semibold"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.decision}
          >
            {decision}
          </Text>
        )}
      </Column>
      {tie.legs.length > 0 && (
        <Row align="stretch">
          {tie.legs.map((leg) => (
            <LegButton key={leg.leg} leg={leg} tie={tie} timeZone={timeZone} />
          ))}
        </Row>
      )}
    </RowCard>
  );
});

const styles = StyleSheet.create((theme) => ({
  sides: { paddingVertical: 6, paddingLeft: 8, paddingRight: 14 },
  side: { minHeight: 34, paddingVertical: 3 },
  number: { minWidth: 14, flexShrink: 0 },
  name: { flex: 1 },
  decision: { paddingVertical: 4 },
  leg: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: theme.touchTarget,
  },
  secondLeg: { borderLeftWidth: theme.dividerWidth, borderColor: theme.colors.border },
}));
