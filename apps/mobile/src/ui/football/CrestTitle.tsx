import type { TeamSummary } from '@league/api';
import type { ReactNode } from 'react';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';
import { Crest } from './Crest';

/** The `compactTitle` of a team's or a player's HeroLayout. */
export function CrestTitle({ team, title }: { team: TeamSummary; title: string }): ReactNode {
  return (
    <Row gap={8}>
      <Crest team={team} size={24} isOnKit />
      <Text variant="title" size={22} color="onKit" numberOfLines={1}>
        {title}
      </Text>
    </Row>
  );
}
