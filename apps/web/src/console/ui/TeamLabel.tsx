import type { TeamSummary } from '@league/api';
import { Flex, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Crest } from '../../shared/Crest';

interface TeamLabelProps {
  team: Omit<TeamSummary, 'id'>;
  /** Puts the crest after the name, for the home side of a match. */
  isReversed?: boolean;
}

export function TeamLabel({ team, isReversed }: TeamLabelProps): ReactNode {
  return (
    <Flex
      component="span"
      align="center"
      gap={8}
      direction={isReversed ? 'row-reverse' : 'row'}
      miw={0}
    >
      <Crest team={team} />
      <Text span size="sm" fw={500} ta={isReversed ? 'right' : 'left'} miw={0}>
        {team.name}
      </Text>
    </Flex>
  );
}
