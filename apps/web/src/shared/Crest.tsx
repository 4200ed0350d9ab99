import { getThumbnailUrl, type TeamSummary } from '@league/api';
import type { Kit, KitPattern } from '@league/domain';
import { CREST, getReadableTextColor, hasNumberPanel, SHIRT } from '@league/theme';
import { useId, type ReactNode } from 'react';

interface KitDrawingProps {
  shape: { width: number; height: number; outline: string; patterns: Record<KitPattern, string> };
  kit: Kit;
  size: number;
  /** Outlines it in white, for a kit gradient. */
  isOnKit?: boolean;
  children?: ReactNode;
}

function KitDrawing({ shape, kit, size, isOnKit, children }: KitDrawingProps): ReactNode {
  const clipId = useId();
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${shape.width} ${shape.height}`}
      style={{ flex: 'none' }}
    >
      <clipPath id={clipId}>
        <path d={shape.outline} />
      </clipPath>
      <path d={shape.outline} fill={kit.primaryColor} />
      <path
        d={shape.patterns[kit.pattern]}
        fill={kit.secondaryColor}
        clipPath={`url(#${clipId})`}
      />
      <path
        d={shape.outline}
        fill="none"
        stroke={isOnKit ? 'var(--color-on-kit)' : 'var(--color-text)'}
        strokeOpacity={isOnKit ? 1 : 0.4}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      {children}
    </svg>
  );
}

interface CrestProps {
  team: Pick<TeamSummary, 'kit' | 'crestUrl'>;
  size?: number;
  isOnKit?: boolean;
}

/** The uploaded crest, or a shield drawn from the kit. */
export function Crest({ team, size = 22, isOnKit }: CrestProps): ReactNode {
  if (!team.crestUrl)
    return <KitDrawing shape={CREST} kit={team.kit} size={size} isOnKit={isOnKit} />;
  return (
    <img
      alt=""
      src={getThumbnailUrl(team.crestUrl)}
      width={size}
      height={size}
      style={{ flex: 'none', objectFit: 'contain' }}
    />
  );
}

export function Shirt({ kit, size }: { kit: Kit; size: number }): ReactNode {
  return <KitDrawing shape={SHIRT} kit={kit} size={size} />;
}

interface PlayerPortraitProps {
  kit: Kit;
  shirtNumber: number;
  photoUrl: string | null;
  size?: number;
}

/** A player's photo, or their shirt when there is none. */
export function PlayerPortrait({
  kit,
  shirtNumber,
  photoUrl,
  size = 36,
}: PlayerPortraitProps): ReactNode {
  if (photoUrl) {
    return (
      <img
        alt=""
        src={getThumbnailUrl(photoUrl)}
        width={size}
        height={size}
        style={{ flex: 'none', objectFit: 'cover', borderRadius: '50%' }}
      />
    );
  }
  return (
    <KitDrawing shape={SHIRT} kit={kit} size={size}>
      {hasNumberPanel(kit) && <rect {...SHIRT.numberPanel} fill={kit.primaryColor} />}
      <text
        {...SHIRT.number}
        textAnchor="middle"
        fontFamily="Barlow Condensed"
        fontWeight={700}
        fill={getReadableTextColor(kit.primaryColor)}
      >
        {shirtNumber}
      </text>
    </KitDrawing>
  );
}
