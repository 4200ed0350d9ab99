import { getOpponentSide } from '@league/domain';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useDevice } from '../../../services/services-context';
import { Button, Column, Crest, Row, Sheet, Text, type ButtonProps } from '../../../ui';
import { DOUBLE_TAP_INTERVAL_MS } from './DoubleTapGuard';
import type { EventButtonChoice } from './EventButtons';
import type { MatchRecorder } from './match-recorder';
import { MinuteStepper } from './MinuteStepper';
import { NumberGrid } from './NumberGrid';
import { getCurrentMatchTime, hasTypedMinutes } from './player-entry';
import { useIsCompact } from './use-is-compact';
import { useMinuteFields } from './use-minute-fields';
import { useStableHandler } from './use-stable-handler';

function FooterButton(props: ButtonProps): ReactNode {
  return <Button grow variant="outline" style={styles.footerButton} {...props} />;
}

interface NewEventSheetProps {
  choice: EventButtonChoice;
  recorder: MatchRecorder;
  onClose(): void;
}

/** The second tap of a goal or card, and the second and third of a substitution. */
export const NewEventSheet = memo(function NewEventSheet({
  choice,
  recorder,
  onClose,
}: NewEventSheetProps): ReactNode {
  const { t } = useTranslation(['matchConsole', 'common']);
  const device = useDevice();
  const isCompact = useIsCompact();
  // As of the first tap, so that no number moves under the finger when a response arrives.
  const [match] = useState(recorder.getMatch);
  const [eventId] = useState(() => device.createUuid());
  const [openedAtMs] = useState(Date.now);
  const [clockTime, setClockTime] = useState(() => getCurrentMatchTime(match));
  const [isOwnGoal, setIsOwnGoal] = useState(false);
  const [outgoingNumber, setOutgoingNumber] = useState<number | null>(null);
  const minuteFields = useMinuteFields(match);

  const isMinuteTyped = hasTypedMinutes(match);
  const type = isOwnGoal ? 'own_goal' : choice.type;
  const side = isOwnGoal ? getOpponentSide(choice.side) : choice.side;
  const team = match[`${side}Team`];
  const step = outgoingNumber === null ? type : 'incoming';

  async function saveEntry(
    shirtNumber: number | null,
    shirtNumberIn: number | null,
  ): Promise<void> {
    const time = isMinuteTyped ? minuteFields.readTime() : clockTime;
    if (!time) return;
    const entry = { type, side, shirtNumber, shirtNumberIn, time } as const;
    if (await recorder.recordEntry(eventId, entry, 'tap')) onClose();
  }

  const selectNumber = useStableHandler((shirtNumber: number) => {
    if (step === 'sub') setOutgoingNumber(shirtNumber);
    else if (step === 'incoming') void saveEntry(outgoingNumber, shirtNumber);
    else void saveEntry(shirtNumber, null);
  });

  // The second half of a double tap on an event button hits the backdrop.
  function dismissSheet(): void {
    if (Date.now() - openedAtMs > DOUBLE_TAP_INTERVAL_MS) onClose();
  }

  const header = (
    <Column gap={8} style={styles.header}>
      <Row gap={8}>
        <Crest team={team} size={isCompact ? 28 : 38} />
        <Column grow>
          <Text
            role="heading"
            variant="title"
            size={isCompact ? 20 : 24}
            maxFontSizeMultiplier={1.2}
          >
            {t(`question.${step}`)}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {team.name}
          </Text>
        </Column>
        {!isMinuteTyped && (
          <MinuteStepper
            time={clockTime}
            halfLengthMinutes={match.league.halfLengthMinutes}
            onChange={setClockTime}
          />
        )}
      </Row>
      {isMinuteTyped && minuteFields.fields}
    </Column>
  );
  const footer = (
    <Row gap={8} align="stretch">
      {choice.type === 'goal' && (
        <>
          <FooterButton label={t('picker.unknown')} onPress={() => saveEntry(null, null)} />
          <FooterButton
            role="switch"
            aria-checked={isOwnGoal}
            variant={isOwnGoal ? 'primary' : 'outline'}
            label={t('button.own_goal')}
            onPress={() => setIsOwnGoal(!isOwnGoal)}
          />
        </>
      )}
      {step === 'incoming' && (
        <FooterButton label={t('common:back')} onPress={() => setOutgoingNumber(null)} />
      )}
      <FooterButton label={t('common:cancel')} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title={t(`question.${step}`)} header={header} footer={footer} onClose={dismissSheet}>
      <NumberGrid
        key={step}
        match={match}
        side={side}
        outgoingNumber={outgoingNumber}
        onSelect={selectNumber}
      />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: 4 },
  footerButton: { minHeight: 64, paddingHorizontal: 4 },
});
