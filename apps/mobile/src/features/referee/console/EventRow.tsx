import type { TeamSummary } from '@league/api';
import { isPeriodEventType, type TimelineEntry } from '@league/domain';
import { joinDetails } from '@league/locales';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Crest, EventIcon, Icon, Text, Touchable } from '../../../ui';

type EntryType = TimelineEntry<unknown>['type'];

export function EntryIcon({ type }: { type: EntryType }): ReactNode {
  if (type === 'score_override') return <Icon icon={Pencil} color="textMuted" />;
  if (type !== 'second_yellow' && isPeriodEventType(type)) {
    return <Icon icon={Timer} color="textMuted" />;
  }
  return <EventIcon type={type} />;
}

/** Every prop keeps its identity while the event is unchanged, so a new event renders one row. */
interface EventRowProps {
  eventId: string;
  type: EntryType;
  minuteText: string;
  subject: string;
  /** Read by screen readers. */
  summary: string;
  team: TeamSummary | undefined;
  /** The server refused the event or holds it for review. */
  isUncounted: boolean;
  onEdit?(eventId: string): void;
}

export const EventRow = memo(function EventRow(props: EventRowProps): ReactNode {
  const { eventId, type, minuteText, subject, summary, team, isUncounted, onEdit } = props;
  const { t } = useTranslation('matchConsole');
  const label = joinDetails(summary, team?.name, isUncounted && t('uncountedEvent'));
  const content = (
    <>
      <Text variant="numeral" style={styles.minute}>
        {minuteText}
      </Text>
      <EntryIcon type={type} />
      <Text
        weight="medium"
        color={team ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.subject}
      >
        {subject}
      </Text>
      {isUncounted && <Icon icon={CircleAlert} size={18} color="danger" />}
      {team && <Crest team={team} size={20} />}
    </>
  );
  if (!onEdit)
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={t('editEvent', { event: label })}
      style={styles.row}
      onPress={() => onEdit(eventId)}
    >
      {content}
      <Icon icon={Pencil} size={18} color="textMuted" />
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: theme.touchTarget + 2,
    paddingHorizontal: 16,
  },
  minute: { minWidth: 28, flexShrink: 0 },
  subject: { flex: 1 },
}));
