import type { TeamDetail } from '@league/api';
import type { ReactNode } from 'react';
import { GRID_GAP, Row, useDeferredItems, useGridCellWidth } from '../../ui';
import { RosterCard, RosterCardSkeleton } from './RosterCard';

const MIN_CARD_WIDTH = 104;
/** Enough to fill a phone's screen. */
const VISIBLE_CARD_COUNT = 12;

export function RosterGrid({ team }: { team: TeamDetail }): ReactNode {
  const players = useDeferredItems(team.roster, VISIBLE_CARD_COUNT);
  const cardWidth = useGridCellWidth(MIN_CARD_WIDTH);
  return (
    <Row gap={GRID_GAP} align="stretch" wrap>
      {players.map((player) => (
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
      {Array.from({ length: VISIBLE_CARD_COUNT }, (_, index) => (
        <RosterCardSkeleton key={index} width={cardWidth} />
      ))}
    </Row>
  );
}
