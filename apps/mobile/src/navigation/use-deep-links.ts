import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useDevice } from '../services/services-context';
import { getLinkAction } from './deep-links';

/** Opens incoming links. One that arrives before the navigator waits for the returned callback. */
export function useDeepLinks(
  navigation: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): () => void {
  const { links } = useDevice();
  const pendingUrl = useRef<string | null>(null);

  const openPendingLink = useCallback(() => {
    if (pendingUrl.current === null || !navigation.isReady()) return;
    const action = getLinkAction(pendingUrl.current);
    pendingUrl.current = null;
    if (action) navigation.dispatch(action);
  }, [navigation]);

  useEffect(() => {
    function openLink(url: string | null): void {
      pendingUrl.current = url ?? pendingUrl.current;
      openPendingLink();
    }
    void links.getInitialUrl().then(openLink);
    return links.subscribeToUrls(openLink);
  }, [links, openPendingLink]);

  return openPendingLink;
}
