import { normalizeText } from '@league/domain';
import { Group, Text } from '@mantine/core';
import { ShieldPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLeague } from '../../shell/league-context';
import { TeamLabel } from '../../ui/TeamLabel';

/** The league's team of that name, or an outlined crest for one that the import creates. */
export function ImportedTeam({ name }: { name: string }): ReactNode {
  const normalizedName = normalizeText(name);
  const team = useLeague().teams.find((other) => normalizeText(other.name) === normalizedName);
  if (team) return <TeamLabel team={team} />;
  return (
    <Group gap={8} wrap="nowrap">
      <ShieldPlus
        size={24}
        strokeWidth={1.5}
        color="var(--color-text-muted)"
        style={{ flex: 'none' }}
      />
      <Text size="sm" fw={500}>
        {name}
      </Text>
    </Group>
  );
}
