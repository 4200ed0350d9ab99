import type { TeamDetail } from '@league/api';
import type { ReactNode } from 'react';
import { GRID_GAP, Row, Skeleton, useGridCellWidth } from '../../ui';
import { RosterCard } from './RosterCard';

const MIN_CARD_WIDTH = 104;
const SKELETON_CARD_COUNT = 6;

export function RosterGrid({ team }: { team: TeamDetail }): ReactNode {
  const cardWidth = useGridCellWidth(MIN_CARD_WIDTH);
  return (
    <Row gap={GRID_GAP} align="stretch" wrap>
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
  const cardWidth = useGridCellWidth(MIN_CARD_WIDTH);
  return (
    <Row gap={GRID_GAP} wrap>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Skeleton key={index} width={cardWidth} height={136} radius={16} />
      ))}
    </Row>
  );
}
