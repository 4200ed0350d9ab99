import { PITCH, RADII } from '@league/theme';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

const ICON_SIZE = 26;

/** The drawing of an empty or error state. */
export function PitchDrawing({ icon: Icon }: { icon: LucideIcon }): ReactNode {
  const { width, height } = PITCH;
  return (
    <svg aria-hidden width={width} height={height} color="var(--color-primary)">
      <rect width={width} height={height} rx={RADII.card} fill="var(--color-primary-subtle)" />
      <g stroke="currentColor" strokeWidth={1.5} strokeOpacity={0.35}>
        <path d={PITCH.lines} fill="none" />
        <circle cx={width / 2} cy={height / 2} r={PITCH.centerRadius} fill="var(--color-surface)" />
      </g>
      <Icon x={(width - ICON_SIZE) / 2} y={(height - ICON_SIZE) / 2} size={ICON_SIZE} />
    </svg>
  );
}
