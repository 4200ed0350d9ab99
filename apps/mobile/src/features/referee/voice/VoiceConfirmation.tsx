import { useNow } from '@league/api/react';
import { countGoals, formatMatchMinute, getScoringSide } from '@league/domain';
import { formatPlayerName, joinDetails } from '@league/locales';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LocalMatch } from '../../../sync/local-match';
import { Banner, Column, EventIcon, Icon, Row, Shirt, Text, useAnnouncement } from '../../../ui';
import { findEntryWarning, findPlayer, type PlayerEntry } from '../console/player-entry';
import { CONFIRMATION_DELAY_MS, type VoiceActor } from './voice-machine';
import { VoiceActions } from './VoiceLayout';

const TICK_INTERVAL_MS = 100;

function Countdown(): ReactNode {
  const { t } = useTranslation('voice');
  const nowMs = useNow(TICK_INTERVAL_MS);
  const [deadlineMs] = useState(nowMs + CONFIRMATION_DELAY_MS);
  const remainingMs = Math.max(deadlineMs - nowMs, 0);
  return (
    <Column gap={12}>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * remainingMs) / CONFIRMATION_DELAY_MS}%` }]} />
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t('savingIn', { seconds: Math.max(Math.ceil(remainingMs / 1000), 1) })}
      </Text>
    </Column>
  );
}

interface VoiceConfirmationProps {
  match: LocalMatch;
  entry: PlayerEntry;
  actor: VoiceActor;
}

export function VoiceConfirmation({ match, entry, actor }: VoiceConfirmationProps): ReactNode {
  const { t, i18n } = useTranslation(['voice', 'matchConsole', 'common']);
  const { type, side, shirtNumber, shirtNumberIn } = entry;
  const team = match[`${side}Team`];
  const warning = findEntryWarning(match, entry);
  const playerName = findPlayer(match, side, shirtNumber)?.displayName ?? null;
  const subject =
    type === 'sub'
      ? t('matchConsole:substitution', { shirtNumber, shirtNumberIn })
      : formatPlayerName(i18n, playerName, shirtNumber);
  const event = { type, teamId: team.id };
  const changesScore = !match.hasScoreOverride && getScoringSide(event, match.homeTeam.id) !== null;
  const score = countGoals([...match.events, event], match.homeTeam.id);
  const shirtSize = type === 'sub' ? 104 : 132;
  const title = joinDetails(t(`matchConsole:button.${type}`), subject);
  useAnnouncement(joinDetails(title, team.name));

  return (
    <>
      <Row gap={8} justify="center">
        <Shirt kit={team.kit} shirtNumber={shirtNumber} size={shirtSize} />
        {(type === 'yellow' || type === 'red') && <EventIcon type={type} size={72} />}
        {type === 'sub' && <Icon icon={ArrowRight} size={28} color="primary" />}
        {type === 'sub' && <Shirt kit={team.kit} shirtNumber={shirtNumberIn} size={shirtSize} />}
      </Row>
      <Column gap={6}>
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {joinDetails(
            team.name,
            formatMatchMinute(entry.time),
            changesScore && t('resultingScore', { ...score }),
          )}
        </Text>
      </Column>
      {warning && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={t(`matchConsole:warning.${warning.type}`, { shirtNumber: warning.shirtNumber })}
        />
      )}
      <Countdown />
      <VoiceActions
        secondary={{
          icon: Undo2,
          label: t('common:undo'),
          onPress: () => actor.send({ type: 'undo' }),
        }}
        primary={{ label: t('saveNow'), onPress: () => actor.send({ type: 'close' }) }}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: theme.isHighContrast ? 12 : 6,
    marginTop: 4,
    overflow: 'hidden',
    borderRadius: theme.radii.pill,
    borderWidth: theme.isHighContrast ? 2 : 0,
    backgroundColor: theme.isHighContrast ? theme.colors.surface : theme.colors.border,
  },
  bar: { height: '100%', borderRadius: theme.radii.pill, backgroundColor: theme.colors.primary },
}));
