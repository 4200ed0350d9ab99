import type { TeamDetail } from '@league/api';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row, Skeleton } from '../../ui';
import { RosterCard } from './RosterCard';

const CARD_GAP = 8;
const MIN_CARD_WIDTH = 104;
const SCREEN_MARGIN = 16;
const SKELETON_CARD_COUNT = 6;

/** The width at which cards fill a row. Larger text gives fewer columns. */
function useCardWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * SCREEN_MARGIN + CARD_GAP;
  const columnCount = Math.max(2, Math.floor(rowWidth / (MIN_CARD_WIDTH * fontScale + CARD_GAP)));
  return Math.floor(rowWidth / columnCount) - CARD_GAP;
}

export function RosterGrid({ team }: { team: TeamDetail }): ReactNode {
  const cardWidth = useCardWidth();
  return (
    <Row gap={CARD_GAP} align="stretch" wrap>
      {team.roster.map((player) => (
        <RosterCard
          key={player.playerId}
          player={player}
          kit={team.kit}
          width={cardWidth}
          isViewer={player.playerId === team.viewer.playerId}
        />
      ))}
    </Row>
  );
}

export function RosterGridSkeleton(): ReactNode {
  const cardWidth = useCardWidth();
  return (
    <Row gap={CARD_GAP} wrap>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Skeleton key={index} width={cardWidth} height={136} radius={16} />
      ))}
    </Row>
  );
}
