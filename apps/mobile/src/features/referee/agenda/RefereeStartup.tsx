import { isMatchInPlay } from '@league/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useDevice, useOutbox } from '../../../services/services-context';
import { useIsReferee } from '../../../services/use-profile';
import { listStoredAgendaMatches } from './agenda-sections';
import { useAgendaQuery } from './use-agenda-query';

/** Loads a referee's agenda on launch, and reopens the match in play unless a link started the app. */
export function RefereeStartup(): ReactNode {
  const { links } = useDevice();
  const outbox = useOutbox();
  const navigation = useNavigation();
  const { isFetchedAfterMount } = useAgendaQuery({ enabled: useIsReferee() });
  const hasReopened = useRef(false);

  // Runs with the stored matches, and again with the first response, which a new phone needs.
  useEffect(() => {
    void links.getInitialUrl().then((initialUrl) => {
      const match = listStoredAgendaMatches(outbox.matches.getState())
        .filter(({ status }) => isMatchInPlay(status))
        .at(-1);
      if (!match || initialUrl || hasReopened.current || !navigation.isFocused()) return;
      hasReopened.current = true;
      navigation.navigate('Tabs', { screen: 'Agenda' });
      navigation.navigate('MatchConsole', { matchId: match.id });
    });
  }, [isFetchedAfterMount, links, navigation, outbox]);

  return null;
}
