import type { TeamSummary } from '@league/api';
import type { PlayerEventType, TeamSide } from '@league/domain';
import { getMatchColors, getReadableTextColor } from '@league/theme';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import {
  BallIcon,
  Column,
  Crest,
  Icon,
  Row,
  Text,
  Touchable,
  useIsNarrowWindow,
  type TouchableProps,
} from '../../../ui';
import { useIsCompact } from './use-is-compact';

const SHORT_NAME_LENGTH = 16;

export interface EventButtonChoice {
  type: Exclude<PlayerEventType, 'own_goal'>;
  side: TeamSide;
}

type ButtonProps = Pick<TouchableProps, 'aria-label' | 'onPress'> & { isCompact: boolean };

function GoalButton({
  side,
  color,
  isCompact,
  ...props
}: ButtonProps & { side: TeamSide; color: string }): ReactNode {
  const { t } = useTranslation(['matchConsole', 'match']);
  const textColor = getReadableTextColor(color) as `#${string}`;
  return (
    <Touchable
      {...props}
      style={[styles.button, isCompact ? styles.compactGoal : styles.goal, styles.fill(color)]}
    >
      <BallIcon size={isCompact ? 32 : 38} color={textColor} />
      <Column align="center">
        <Text variant="display" maxFontSizeMultiplier={1} style={styles.textColor(textColor)}>
          {t('button.goal')}
        </Text>
        <Text
          variant="micro"
          weight="semibold"
          size={isCompact ? 11 : 13}
          style={[styles.sideLabel, styles.textColor(textColor)]}
        >
          {t(`match:side.${side}`)}
        </Text>
      </Column>
    </Touchable>
  );
}

/** In Sun mode the whole button has the card's colour. */
function CardButton({
  type,
  isCompact,
  ...props
}: ButtonProps & { type: 'yellow' | 'red' }): ReactNode {
  const { t } = useTranslation('matchConsole');
  const { colors, isHighContrast } = useUnistyles().theme;
  const cardColor = colors[`${type}Card`];
  const textColor = isHighContrast && type === 'red' ? 'onDanger' : 'text';
  const isNarrow = useIsNarrowWindow();
  const labelSize = (isCompact ? 14 : 16) + (isHighContrast ? 2 : 0);
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        styles.card,
        !isCompact && styles.tallCard,
        isHighContrast && styles.fill(cardColor),
      ]}
    >
      <View
        style={[styles.cardShape, styles.fill(cardColor), { borderColor: colors[textColor] }]}
      />
      <Text
        weight={isHighContrast || isNarrow ? 'condensed' : 'semibold'}
        size={isNarrow ? 15 : labelSize}
        color={textColor}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {t(`button.${type}`)}
      </Text>
    </Touchable>
  );
}

function TeamName({ team, isCompact }: { team: TeamSummary; isCompact: boolean }): ReactNode {
  const isLong = team.name.length > SHORT_NAME_LENGTH;
  const shortNameSize = isCompact ? 14 : 15;
  return (
    <Row gap={6} justify="center" style={isCompact ? styles.compactTeam : styles.team}>
      <Crest team={team} size={24} />
      <Text
        weight="semibold"
        size={isLong ? 13 : shortNameSize}
        numberOfLines={isLong && !isCompact ? 2 : 1}
        maxFontSizeMultiplier={isLong ? 1 : 1.2}
        style={isLong && styles.longName}
      >
        {team.name}
      </Text>
    </Row>
  );
}

interface TeamColumnProps {
  side: TeamSide;
  team: TeamSummary;
  color: string;
  onPress(choice: EventButtonChoice): void;
}

function TeamColumn({ side, team, color, onPress }: TeamColumnProps): ReactNode {
  const { t } = useTranslation('matchConsole');
  const isCompact = useIsCompact();
  const getButtonProps = (type: EventButtonChoice['type']): Omit<ButtonProps, 'isCompact'> => ({
    'aria-label': `${t(`button.${type}`)}, ${team.name}`,
    onPress: () => onPress({ type, side }),
  });
  return (
    <Column grow gap={8}>
      <TeamName team={team} isCompact={isCompact} />
      <GoalButton {...getButtonProps('goal')} side={side} color={color} isCompact={isCompact} />
      <Row gap={8}>
        <CardButton {...getButtonProps('yellow')} type="yellow" isCompact={isCompact} />
        <CardButton {...getButtonProps('red')} type="red" isCompact={isCompact} />
      </Row>
      <Touchable {...getButtonProps('sub')} style={[styles.button, styles.substitution]}>
        <Icon icon={ArrowDownUp} size={22} />
        <Text variant="heading" size={19} maxFontSizeMultiplier={1.2}>
          {t('button.sub')}
        </Text>
      </Touchable>
    </Column>
  );
}

interface EventButtonsProps {
  homeTeam: TeamSummary;
  awayTeam: TeamSummary;
  onPress(choice: EventButtonChoice): void;
}

/** One column a team, so the first tap chooses both the event and the team. */
export const EventButtons = memo(function EventButtons({
  homeTeam,
  awayTeam,
  onPress,
}: EventButtonsProps): ReactNode {
  const { colors, isHighContrast } = useUnistyles().theme;
  const goalColors = isHighContrast
    ? { home: colors.text, away: colors.surface }
    : getMatchColors(homeTeam.kit, awayTeam.kit);
  return (
    <Row align="stretch" gap={8} style={styles.columns}>
      <TeamColumn side="home" team={homeTeam} color={goalColors.home} onPress={onPress} />
      <View style={styles.divider} />
      <TeamColumn side="away" team={awayTeam} color={goalColors.away} onPress={onPress} />
    </Row>
  );
});

const styles = StyleSheet.create((theme) => ({
  columns: { paddingHorizontal: 16 },
  divider: {
    width: 2,
    borderRadius: 1,
    opacity: theme.isHighContrast ? 1 : 0.4,
    backgroundColor: theme.colors.borderStrong,
  },
  team: { height: 36 },
  compactTeam: { height: 26 },
  longName: { lineHeight: 17 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: theme.consoleTouchTarget,
    borderRadius: theme.radii.card,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  // The border keeps a white or black kit visible on the background.
  goal: {
    height: theme.isHighContrast ? 148 : 128,
    borderWidth: theme.isHighContrast ? 6 : 1,
  },
  compactGoal: {
    flexDirection: 'row',
    gap: 6,
    height: 80,
    borderWidth: theme.isHighContrast ? 5 : 1,
  },
  sideLabel: { marginTop: -2, letterSpacing: 1, textTransform: 'uppercase' },
  card: { flex: 1, gap: 4 },
  tallCard: { gap: 8, height: theme.isHighContrast ? 104 : 92 },
  cardShape: { width: 21, height: 28, borderRadius: 4, borderWidth: theme.isHighContrast ? 2 : 0 },
  substitution: { flexDirection: 'row', gap: 8 },
  fill: (backgroundColor: string) => ({ backgroundColor }),
  textColor: (color: string) => ({ color }),
}));
