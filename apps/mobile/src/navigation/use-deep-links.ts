import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../services/services-context';
import { getLinkAction } from './deep-links';
import { resolveLaunchUrl } from './launch-url';

interface DeepLinks {
  openLink(url: string): void;
  openPendingLink(): void;
}

/** Opens incoming links. One that arrives before the navigator waits for `openPendingLink`. */
export function useDeepLinks(
  navigation: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): DeepLinks {
  const services = useServices();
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
    void resolveLaunchUrl(services).then(openLink);
    return services.device.links.subscribeToUrls(openLink);
  }, [openLink, services]);

  return { openLink, openPendingLink };
}
