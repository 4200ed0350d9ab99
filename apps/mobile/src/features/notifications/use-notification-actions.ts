import {
  getHomeEndpoint,
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
} from '@league/api';
import { useApi } from '@league/api/react';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

interface NotificationActions {
  /** Reloads the list and the bell's count. */
  refreshNotifications(): void;
  markAsRead(body: { id: number; includesOlder?: boolean }): void;
}

export function useNotificationActions(): NotificationActions {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMemo(() => {
    function refreshNotifications(): void {
      for (const { path } of [getHomeEndpoint, listNotificationsEndpoint]) {
        void queryClient.invalidateQueries({ queryKey: [path] });
      }
    }
    return {
      refreshNotifications,
      markAsRead(body) {
        // After a failure the notifications stay unread, which the bell shows.
        api
          .request(markNotificationsReadEndpoint, { body })
          .then(refreshNotifications, () => undefined);
      },
    };
  }, [api, queryClient]);
}
