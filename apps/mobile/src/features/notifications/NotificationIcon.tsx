import type { UserNotification } from '@league/api';
import type { NotificationType } from '@league/domain';
import { TONES, type Tone } from '@league/theme';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BallIcon, Crest, Icon } from '../../ui';

type Appearance = { icon: LucideIcon; tone: Tone };

const DEFAULT_APPEARANCE: Appearance = { icon: Bell, tone: 'neutral' };

const APPEARANCES: Record<string, Appearance> = {
  kickoff: { icon: Clock, tone: 'success' },
  goal_removed: { icon: Undo2, tone: 'warning' },
  result: { icon: Flag, tone: 'success' },
  result_corrected: { icon: Undo2, tone: 'warning' },
  match_moved: { icon: CalendarClock, tone: 'warning' },
  match_postponed: { icon: CalendarClock, tone: 'warning' },
  match_cancelled: { icon: CalendarX, tone: 'danger' },
  opponent_changed: { icon: CalendarDays, tone: 'warning' },
  knockout_match_set: { icon: Trophy, tone: 'success' },
  schedule_changed: { icon: CalendarDays, tone: 'success' },
  sanction: { icon: Ban, tone: 'danger' },
  sanction_extended: { icon: Ban, tone: 'danger' },
  sanction_lifted: { icon: CircleCheck, tone: 'success' },
  player_claimed: { icon: UserCheck, tone: 'success' },
  referee_assigned: { icon: CalendarDays, tone: 'success' },
  referee_unassigned: { icon: CalendarX, tone: 'neutral' },
  assignments_changed: { icon: CalendarDays, tone: 'success' },
  report_reminder: { icon: ClipboardPen, tone: 'warning' },
  report_reopened: { icon: ClipboardPen, tone: 'warning' },
  report_submitted: { icon: ClipboardCheck, tone: 'success' },
  conflict: { icon: TriangleAlert, tone: 'danger' },
  content_reported: { icon: MessageSquareWarning, tone: 'warning' },
} satisfies Record<Exclude<NotificationType, 'goal'>, Appearance>;

export function NotificationIcon({
  type,
  team,
}: Pick<UserNotification, 'type' | 'team'>): ReactNode {
  if (type === 'goal' && team) {
    return (
      <View style={styles.frame}>
        <Crest team={team} size={34} />
        <View style={styles.ball}>
          <BallIcon size={17} />
        </View>
      </View>
    );
  }
  const { icon, tone } = APPEARANCES[type] ?? DEFAULT_APPEARANCE;
  return (
    <View style={[styles.frame, styles.circle(tone)]}>
      <Icon icon={icon} color={TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  circle: (tone: Tone) => ({
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[TONES[tone].background],
    borderWidth: theme.isHighContrast ? 2 : 0,
    borderColor: theme.colors[TONES[tone].text],
  }),
  ball: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 1,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surface,
  },
}));
