import { formatMatchMinute } from '@league/domain';
import { joinDetails } from '@league/locales';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { buildLocalEvent } from '../../../sync/local-record';
import { Appear, Column, Icon, Row, Text, Touchable, useAnnouncement } from '../../../ui';
import { formatEventSubject, formatEventSummary } from '../event-text';
import { EntryIcon } from './EventRow';
import type { MatchRecorder, RecordedChange } from './match-recorder';

const UNDO_DURATION_MS = 15_000;

interface UndoBarProps {
  change: RecordedChange;
  recorder: MatchRecorder;
}

/** What was just recorded or deleted, with any warning. A server's answer does not render it. */
export const UndoBar = memo(function UndoBar({ change, recorder }: UndoBarProps): ReactNode {
  const { t, i18n } = useTranslation(['matchConsole', 'outbox', 'common']);
  const { addedEvents = [], removedEvents = [], warning } = change;
  const match = recorder.getMatch();
  const [event] = [...addedEvents, ...removedEvents].map((input) => buildLocalEvent(match, input));
  const isDeletion = addedEvents.length === 0;
  const eventText = event ? `${formatMatchMinute(event)} · ${formatEventSubject(i18n, event)}` : '';
  const title = isDeletion ? t('outbox:deleted', { event: eventText }) : eventText;
  const warningText = warning && t(`warning.${warning.type}`, { shirtNumber: warning.shirtNumber });

  useEffect(() => {
    const timer = setTimeout(() => {
      // `change` is deferred, so the store may already hold a newer one.
      if (recorder.lastChange.getState() === change) recorder.lastChange.setState(null, true);
    }, UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [change, recorder]);
  const team = [match.homeTeam, match.awayTeam].find(({ id }) => id === event?.teamId);
  // The bar shows the event's type as an icon, and leaves out its team.
  const summary = joinDetails(event && formatEventSummary(i18n, event), team?.name, warningText);
  useAnnouncement(isDeletion ? t('outbox:deleted', { event: summary }) : summary);

  if (!event) return null;
  return (
    <Appear key={event.id}>
      <Row gap={8} style={[styles.bar, warning && styles.warningBar]}>
        {isDeletion ? (
          <Icon icon={Trash} />
        ) : (
          <EntryIcon type={warning?.type === 'second_yellow' ? warning.type : event.type} />
        )}
        <Column grow>
          <Text weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {warningText && (
            <Text variant="caption" weight="semibold" color="danger" maxFontSizeMultiplier={1.3}>
              {warningText}
            </Text>
          )}
        </Column>
        <Touchable hitSlop={8} style={styles.button} onPress={recorder.undoLastChange}>
          <Icon icon={Undo2} />
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3}>
            {t('common:undo')}
          </Text>
        </Touchable>
      </Row>
    </Appear>
  );
});

const styles = StyleSheet.create((theme) => ({
  bar: {
    padding: 4,
    paddingLeft: 12,
    borderRadius: theme.radii.card,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.primarySubtle,
  },
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: theme.consoleTouchTarget,
    minHeight: 50,
    paddingHorizontal: 8,
    borderRadius: theme.radii.control,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  warningBar: { borderColor: theme.colors.danger, backgroundColor: theme.colors.dangerSubtle },
}));
