import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useDevice } from '../services/services-context';
import { getLinkAction } from './deep-links';

interface DeepLinks {
  openLink(url: string): void;
  openPendingLink(): void;
}

/** Opens incoming links. One that arrives before the navigator waits for `openPendingLink`. */
export function useDeepLinks(
  navigation: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): DeepLinks {
  const { links } = useDevice();
  const pendingUrl = useRef<string | null>(null);

  const openPendingLink = useCallback(() => {
    if (pendingUrl.current === null || !navigation.isReady()) return;
    const action = getLinkAction(pendingUrl.current, navigation.getCurrentRoute());
    pendingUrl.current = null;
    if (action) navigation.dispatch(action);
  }, [navigation]);

  const openLink = useCallback(
    (url: string | null) => {
      pendingUrl.current = url ?? pendingUrl.current;
      openPendingLink();
    },
    [openPendingLink],
  );

  useEffect(() => {
    void links.getInitialUrl().then(openLink);
    return links.subscribeToUrls(openLink);
  }, [links, openLink]);

  return { openLink, openPendingLink };
}
