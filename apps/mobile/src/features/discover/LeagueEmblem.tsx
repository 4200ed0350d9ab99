import type { LeagueListing } from '@league/api';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Crest, Icon } from '../../ui';

export const LEAGUE_EMBLEM_SIZE = 48;

/** A league has no logo, so some of its teams' crests represent it. */
export function LeagueEmblem({ league }: { league: LeagueListing }): ReactNode {
  return (
    <View style={styles.emblem}>
      {league.sampleTeams.map((team) => (
        <Crest key={team.id} team={team} size={19} />
      ))}
      {league.sampleTeams.length === 0 && <Icon icon={Trophy} size={22} color="primary" />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  emblem: {
    width: LEAGUE_EMBLEM_SIZE,
    height: LEAGUE_EMBLEM_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
