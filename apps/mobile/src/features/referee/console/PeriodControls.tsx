import type { MatchStatus, PeriodEventType } from '@league/domain';
import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Button, ListRow, Row, RowCard, useConfirm } from '../../../ui';
import { formatScoreLine } from '../event-text';
import type { MatchRecorder } from './match-recorder';

const PERIOD_ICONS = { halftime: Pause, second_half: Play, fulltime: Flag };

interface PeriodControlsProps {
  status: MatchStatus;
  period: number;
  recorder: MatchRecorder;
}

function getNextPeriodEventType(
  status: MatchStatus,
  period: number,
): Exclude<PeriodEventType, 'kickoff'> {
  if (status === 'halftime') return 'second_half';
  return period === 1 ? 'halftime' : 'fulltime';
}

function useMatchEnd(recorder: MatchRecorder): { confirmEnd(): void; openReport(): void } {
  const { t } = useTranslation('matchConsole');
  const navigation = useNavigation();
  const confirm = useConfirm();

  function openReport(): void {
    navigation.navigate('MatchReport', { matchId: recorder.getMatch().id }, { pop: true });
  }

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('endTitle'),
      message: formatScoreLine(recorder.getMatch()),
      confirmLabel: t('period.fulltime'),
    });
    if (isConfirmed && (await recorder.recordPeriodEvent('fulltime'))) openReport();
  }

  return { confirmEnd, openReport };
}

/** The button for the next period event, and the microphone unless `onVoicePress` is left out. */
export const ConsoleFooter = memo(function ConsoleFooter({
  status,
  period,
  recorder,
  onVoicePress,
}: PeriodControlsProps & { onVoicePress?(): void }): ReactNode {
  const { t } = useTranslation(['matchConsole', 'matchReport', 'voice']);
  const insets = useSafeAreaInsets();
  const { confirmEnd, openReport } = useMatchEnd(recorder);
  const type = getNextPeriodEventType(status, period);
  const isHalftime = status === 'halftime';
  return (
    <Row gap={12} style={[styles.footer(insets.bottom), styles.divider]}>
      {status === 'finished' ? (
        <Button
          grow
          size="large"
          icon={ClipboardPen}
          label={t('matchReport:title')}
          onPress={openReport}
        />
      ) : (
        <Button
          size="large"
          variant={isHalftime ? 'primary' : 'outline'}
          icon={PERIOD_ICONS[type]}
          label={t(`period.${type}`)}
          style={styles.periodButton}
          onPress={type === 'fulltime' ? confirmEnd : () => recorder.recordPeriodEvent(type)}
        />
      )}
      {onVoicePress && (
        <Button
          size="large"
          variant={isHalftime ? 'outline' : 'primary'}
          icon={Mic}
          label={t('voice:title')}
          style={styles.voiceButton}
          onPress={onVoicePress}
        />
      )}
    </Row>
  );
});

/** The rare ways in which a match in play ends. */
export const EarlyEndRows = memo(function EarlyEndRows({
  status,
  period,
  recorder,
}: PeriodControlsProps): ReactNode {
  const { t } = useTranslation('matchConsole');
  const { confirmEnd, openReport } = useMatchEnd(recorder);
  if (status === 'finished') return null;
  return (
    <RowCard>
      <ListRow icon={OctagonX} title={t('abandon')} onPress={openReport} />
      {status === 'live' && period === 1 && (
        <ListRow icon={Flag} title={t('endEarly')} onPress={confirmEnd} />
      )}
    </RowCard>
  );
});

const styles = StyleSheet.create((theme) => ({
  footer: (bottomInset: number) => ({
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: Math.max(bottomInset, 12),
  }),
  divider: { borderTopWidth: theme.dividerWidth, borderColor: theme.colors.border },
  periodButton: { flexGrow: 1, flexShrink: 1 },
  voiceButton: { flexGrow: 3, flexShrink: 1 },
}));
