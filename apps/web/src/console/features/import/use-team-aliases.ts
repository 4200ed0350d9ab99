import { normalizeText } from '@league/domain';
import { useState } from 'react';

export interface TeamAliases {
  /** The names in the file that stand for a team of the league, or for another name in the file. */
  aliasNames: string[];
  /** The league's name for a name in the file, or else that name. */
  resolveName(name: string): string;
  /** A `teamName` equal to `name` removes the alias. Aliases of `name` follow it. */
  setAlias(name: string, teamName: string): void;
}

export function useTeamAliases(): TeamAliases {
  const [aliases, setAliases] = useState<{ name: string; teamName: string }[]>([]);
  const teamNames = new Map(aliases.map(({ name, teamName }) => [normalizeText(name), teamName]));
  return {
    aliasNames: aliases.map((alias) => alias.name),
    resolveName: (name) => teamNames.get(normalizeText(name)) ?? name,
    setAlias(name, teamName) {
      const otherAliases = aliases
        .filter((alias) => alias.name !== name)
        .map((alias) => (alias.teamName === name ? { ...alias, teamName } : alias));
      setAliases(teamName === name ? otherAliases : [...otherAliases, { name, teamName }]);
    },
  };
}
