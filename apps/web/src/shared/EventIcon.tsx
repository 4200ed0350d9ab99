import type { PlayerEventType } from '@league/domain';
import { BALL } from '@league/theme';
import { ArrowDownUp } from 'lucide-react';
import type { ReactNode } from 'react';

interface EventIconProps {
  type: PlayerEventType | 'second_yellow';
  size?: number;
}

const CARD = { width: 15, height: 20, rx: 3 };

export function EventIcon({ type, size = 18 }: EventIconProps): ReactNode {
  const frame = {
    'aria-hidden': true,
    width: size,
    height: size,
    viewBox: '0 0 24 24',
    style: { flex: 'none' },
  };
  if (type === 'sub') return <ArrowDownUp {...frame} color="var(--color-primary)" />;
  if (type === 'goal' || type === 'own_goal') {
    return (
      <svg {...frame} color={type === 'own_goal' ? 'var(--color-danger)' : undefined}>
        <circle cx={12} cy={12} r={10} fill="none" stroke="currentColor" strokeWidth={1.8} />
        <path d={BALL.panel} fill="currentColor" />
        <path d={BALL.seams} stroke="currentColor" strokeWidth={1.6} />
      </svg>
    );
  }
  return (
    <svg {...frame}>
      {type === 'second_yellow' && <rect {...CARD} x={1} y={1} fill="var(--color-yellow-card)" />}
      <rect
        {...CARD}
        x={type === 'second_yellow' ? 8 : 4.5}
        y={2.5}
        fill={type === 'yellow' ? 'var(--color-yellow-card)' : 'var(--color-red-card)'}
      />
    </svg>
  );
}
