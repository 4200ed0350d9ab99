import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDevice, useOutbox } from '../../../services/services-context';
import { useIsReferee } from '../../../services/use-profile';
import { useReportSentToast } from '../report/use-report-sent-toast';
import { findMatchInPlay, isMatchToday, listStoredAgendaMatches } from './agenda-sections';
import { useAgendaQuery } from './use-agenda-query';

/**
 * Loads a referee's agenda on launch. Unless a link started the app, it opens the Agenda on the day
 * of a stored match, and reopens the match in play.
 */
export function RefereeStartup(): ReactNode {
  const { links } = useDevice();
  const outbox = useOutbox();
  const navigation = useNavigation();
  // The agenda of a former referee is empty, and loading it releases their stored matches.
  const hasAgendaMatches = useStore(outbox.matches, (matches) =>
    Object.values(matches).some((stored) => stored.isInAgenda),
  );
  const { isFetchedAfterMount } = useAgendaQuery({ enabled: useIsReferee() || hasAgendaMatches });
  const hasReopened = useRef(false);
  useReportSentToast();

  useEffect(() => {
    const matches = listStoredAgendaMatches(outbox.matches.getState());
    if (!matches.some((match) => isMatchToday(match, Date.now()))) return;
    void links.getInitialUrl().then((initialUrl) => {
      if (!initialUrl && navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Agenda' });
    });
  }, [links, navigation, outbox]);

  // Runs with the stored matches, and again with the first response, which a new phone needs.
  useEffect(() => {
    void links.getInitialUrl().then((initialUrl) => {
      const match = findMatchInPlay(outbox.matches.getState());
      if (!match || initialUrl || hasReopened.current || !navigation.isFocused()) return;
      hasReopened.current = true;
      navigation.navigate('Tabs', { screen: 'Agenda' });
      navigation.navigate('MatchConsole', { matchId: match.id });
    });
  }, [isFetchedAfterMount, links, navigation, outbox]);

  return null;
}
