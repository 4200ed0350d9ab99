import type { PlayerEventType } from '@league/domain';
import { BALL, type ColorName } from '@league/theme';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { Icon } from '../content/Icon';

export function BallIcon({
  size = 20,
  color = 'text',
}: {
  size?: number;
  color?: ColorName | `#${string}`;
}): ReactNode {
  const { colors } = useUnistyles().theme;
  const ink = color.startsWith('#') ? color : colors[color as ColorName];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={10} fill="none" stroke={ink} strokeWidth={1.8} />
        <Path d={BALL.panel} fill={ink} />
        <Path d={BALL.seams} stroke={ink} strokeWidth={1.6} />
      </Svg>
    </View>
  );
}

function CardIcon({
  type,
  size,
}: {
  type: 'yellow' | 'red' | 'second_yellow';
  size: number;
}): ReactNode {
  const { colors, isHighContrast } = useUnistyles().theme;
  const card = {
    width: 15,
    height: 20,
    rx: 3,
    stroke: colors.text,
    strokeWidth: isHighContrast ? 1.5 : 0,
  };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {type === 'second_yellow' && <Rect {...card} x={1} y={1} fill={colors.yellowCard} />}
        <Rect
          {...card}
          x={type === 'second_yellow' ? 8 : 4.5}
          y={2.5}
          fill={type === 'yellow' ? colors.yellowCard : colors.redCard}
        />
      </Svg>
    </View>
  );
}

interface EventIconProps {
  type: PlayerEventType | 'second_yellow';
  size?: number;
}

export function EventIcon({ type, size = 20 }: EventIconProps): ReactNode {
  if (type === 'goal') return <BallIcon size={size} />;
  if (type === 'own_goal') return <BallIcon size={size} color="danger" />;
  if (type === 'sub') return <Icon icon={ArrowDownUp} size={size} color="primary" />;
  return <CardIcon type={type} size={size} />;
}
